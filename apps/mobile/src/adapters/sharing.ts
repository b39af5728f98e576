import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../ports/media';

export const sharing: Sharing = {
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
  async shareText(message) {
    await Share.share({ message });
  },
};
