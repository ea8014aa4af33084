import type { Sharing } from '../../src/services/sharing';

/** A desktop browser has no share sheet, so it downloads the file. */
export const browserSharing: Sharing = {
  share: async ({ uri, name }) =>
    Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
};
