import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Sharer } from '@/features/core/ports';

export const sharer: Sharer = {
  async shareImage(view, title) {
    const path = await captureRef(view as View, { format: 'png', result: 'tmpfile' });
    // iOS gives a bare path, and sharing needs a file URL.
    const url = path.startsWith('/') ? `file://${path}` : path;
    await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
  },
};
