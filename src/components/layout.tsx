import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { BOX, makeStyles, SPACE } from './theme';

/** A boxed piece of paper. `padded` is for loose content; ruled cells bring their own padding. */
export function Ticket({ padded = false, style, ...rest }: ViewProps & { padded?: boolean }): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.ticket, padded && styles.padded, style]} />;
}

/** Side by side, wrapping when the screen is narrow or the text is large. */
export function Row({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.row, style]} />;
}

export function Rule(): ReactElement {
  const styles = useStyles();
  return <View style={styles.rule} />;
}

const useStyles = makeStyles((colors) => ({
  ticket: { ...BOX, borderColor: colors.border, backgroundColor: colors.paper, overflow: 'hidden' },
  padded: { padding: SPACE.m, gap: SPACE.s },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
  rule: { height: BOX.borderWidth, backgroundColor: colors.border },
}));
