import type { ReactElement } from 'react';
import { Modal, ScrollView } from 'react-native';

import { Button } from './button';
import { Ticket } from './layout';
import { Heading, Text } from './text';
import { makeStyles, SPACE } from './theme';

interface Props {
  title: string;
  message: string;
  choices: { title: string; kind?: 'primary' | 'danger'; onPress(): void }[];
  /** Called on Cancel, on Android's back button, and before a choice's own action. */
  onClose(): void;
}

/** Shown while mounted. `Alert.alert` does nothing on the web. */
export function Dialog({ title, message, choices, onClose }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.centre}
        keyboardShouldPersistTaps="handled"
      >
        <Ticket style={styles.dialog}>
          <Heading>{title}</Heading>
          <Text>{message}</Text>
          {choices.map(({ onPress, ...choice }) => (
            <Button
              key={choice.title}
              {...choice}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
          <Button title="Cancel" onPress={onClose} />
        </Ticket>
      </ScrollView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  dialog: { width: '100%', maxWidth: 400, padding: SPACE.l, gap: SPACE.m },
}));
