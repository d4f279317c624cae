import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Sharer } from '@/features/core/ports';

/** On the web expo-sharing cannot send a file, so the image is downloaded. */
export const sharer: Sharer = {
  async shareImage(view, title) {
    const href = await captureRef(view as View, { format: 'png', result: 'data-uri' });
    Object.assign(document.createElement('a'), { href, download: `${title}.png` }).click();
  },
};
