import { chromiumPath, QUIET_FLAGS } from '../../dev/host/chromium';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  permissions: ['camera', 'clipboard-read', 'clipboard-write'],
};

export function launchOptions(...extraFlags: string[]) {
  return {
    executablePath: chromiumPath(),
    args: [
      ...QUIET_FLAGS,
      '--use-fake-device-for-media-stream',
      // Whatever a test does, it reaches nothing but this computer.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ...extraFlags,
    ],
  };
}
