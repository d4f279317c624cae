import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { makeStyles } from './theme';

// A CSS animation runs off the JavaScript thread, so it keeps turning while that thread works.
const TURNING = {
  animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
  animationDuration: 700,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} as const;

/** For a primary button. */
export function Spinner(): ReactElement {
  const styles = useStyles();
  return <Animated.View role="progressbar" aria-label="Working" style={[styles.ring, TURNING]} />;
}

const useStyles = makeStyles((colors) => ({
  ring: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.paper,
    borderTopColor: colors.accent,
  },
}));
