import { Share } from 'react-native';

import type { ShareSheet } from '../shareSheet';

export function createDeviceShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      // Android ignores the `url` option, so a link belongs in `message`.
      await Share.share({ message: text });
    },
  };
}
