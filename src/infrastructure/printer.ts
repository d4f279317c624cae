import { printAsync } from 'expo-print';

import type { Printer } from '@/features/core/ports';

/** iOS ignores the page's own margins, and has none by default. In points. */
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

const isCancel = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  async print(html) {
    try {
      await printAsync({ html, margins: MARGINS });
    } catch (error) {
      if (!isCancel(error)) throw error;
    }
  },
};
