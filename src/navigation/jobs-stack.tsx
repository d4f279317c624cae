import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useColors } from '@/components/theme';

export function JobsStack(): ReactElement {
  const { ground } = useColors();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }} />;
}
