import { Share } from 'react-native';

import type { ShareSheet } from '@/services/types';

export const deviceShareSheet: ShareSheet = {
  // Share.share resolves after a cancellation too. On Android it resolves as soon as the sheet opens.
  async shareText(text) {
    await Share.share({ message: text });
  },
};
