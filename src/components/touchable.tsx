import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, TOUCH } from './theme';

/** On a phone a tap on a button leaves the caret in its field. This makes a browser do the same. */
export const KEEP_FOCUS: object =
  Platform.OS === 'web' ? { onMouseDown: (event: MouseEvent) => event.preventDefault() } : {};

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Dark-filled controls fade when pressed; the others take the tint. */
  filled?: boolean;
}

/** Anything that can be tapped: big enough for a glove, and visibly pressed. */
export function Touchable({ style, filled = false, ...rest }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...KEEP_FOCUS}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && (filled ? styles.faded : styles.tinted)]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  tinted: { backgroundColor: colors.tint },
  faded: { opacity: 0.75 },
}));
