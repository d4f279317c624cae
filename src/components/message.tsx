import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Ticket } from './layout';
import { Heading, Text } from './text';
import { makeStyles, SPACE } from './theme';

/** Fills a screen that has nothing else to show, and says what to do next. */
export function EmptyState({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="handled">
      <Heading variant="title" style={styles.centred}>
        {title}
      </Heading>
      <Text tone="muted" style={styles.centred}>
        {text}
      </Text>
      {children}
    </ScrollView>
  );
}

export function Warning({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Ticket padded style={styles.warning}>
      <Text tone="danger">{text}</Text>
    </Ticket>
  );
}

const useStyles = makeStyles((colors) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.m, padding: SPACE.xl },
  centred: { textAlign: 'center', maxWidth: 360 },
  warning: { borderColor: colors.danger },
}));
