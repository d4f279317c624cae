import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './text';
import { BOX, makeStyles, MAX_WIDTH, SPACE } from './theme';

const SHOWN_FOR_MS = 4000;

/** At the top, where neither the keyboard nor the keypad can hide it. */
export function Toast({ toast, onExpire }: { toast: { text: string }; onExpire(): void }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(onExpire, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast, onExpire]);

  return (
    <View style={[styles.place, { top: top + SPACE.xs }]}>
      <View role="alert" style={styles.toast}>
        <Text variant="strong" tone="paper">
          {toast.text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  place: {
    position: 'absolute',
    left: SPACE.xs,
    right: SPACE.xs,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { ...BOX, width: '100%', maxWidth: MAX_WIDTH, padding: SPACE.m, backgroundColor: colors.ink },
}));
