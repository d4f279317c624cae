import { getStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/features/core/ports';

// A refusal is an empty string on iOS and a throw on the web.
export const clipboard: Clipboard = { read: () => getStringAsync().catch(() => '') };
