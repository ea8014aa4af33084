import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../services/sharing';

export const phoneSharing: Sharing = {
  share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
