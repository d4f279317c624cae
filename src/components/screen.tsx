import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { Text } from './text';
import { BOX, makeStyles, MAX_WIDTH, SPACE, TOUCH } from './theme';

interface Props {
  title: string;
  onBack?(): void;
  /** A control at the end of the title bar. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, onBack, action, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android draws edge to edge and no longer resizes for its keyboard, so both phones need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={styles.bar}>
          <View style={[styles.barContent, !onBack && styles.withoutBack]}>
            {onBack && <IconButton icon="back" label="Back" onPress={onBack} />}
            <Text
              variant="title"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </Text>
            {action}
          </View>
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The bar under a screen's scrolling content, for its main action. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

const column = { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' } as const;

/** For the content container of a screen's list or scroll view. */
export const page = StyleSheet.create({
  content: { ...column, padding: SPACE.m },
  stack: { gap: SPACE.m },
  item: { marginTop: SPACE.m },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
});

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  bar: { borderBottomWidth: BOX.borderWidth, borderColor: colors.border },
  barContent: { ...column, flexDirection: 'row', alignItems: 'center', minHeight: TOUCH + SPACE.xs },
  withoutBack: { paddingLeft: SPACE.m },
  title: { flex: 1, paddingRight: SPACE.s },
  footer: { borderTopWidth: BOX.borderWidth, borderColor: colors.border },
  footerContent: {
    ...column,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
}));
