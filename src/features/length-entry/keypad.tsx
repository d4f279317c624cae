import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { BOX, makeStyles, MAX_WIDTH } from '@/components/theme';
import { KEEP_FOCUS, Touchable } from '@/components/touchable';
import type { LengthFieldName } from '@/features/core/length/fields';

import type { Key } from './key-press';

/** The field that the keypad types into. */
export interface KeypadTarget {
  name: LengthFieldName;
  label: string;
  press(key: Key): void;
  done(): void;
}

// prettier-ignore
const ROWS: Record<LengthFieldName, string[][]> = {
  stock: [
    ['1/8', '1/4',  '7', '8', '9',     'backspace'],
    ['3/8', '1/2',  '4', '5', '6',     'ft'],
    ['5/8', '3/4',  '1', '2', '3',     'in'],
    ['7/8', '1/16', '.', '0', 'space', '/'],
  ],
  kerf: [
    ['1/32', '1/16', '7', '8', '9',     'backspace'],
    ['3/32', '7/64', '4', '5', '6',     'mm'],
    ['1/8',  '5/32', '1', '2', '3',     'in'],
    ['3/16', '1/4',  '.', '0', 'space', '/'],
  ],
};

const NAMED_KEYS: Record<string, { key: Key; spoken: string }> = {
  backspace: { key: { type: 'backspace' }, spoken: 'Backspace' },
  space: { key: { type: 'character', text: ' ' }, spoken: 'Space' },
  '.': { key: { type: 'character', text: '.' }, spoken: 'Point' },
  '/': { key: { type: 'character', text: '/' }, spoken: 'Slash' },
  ft: { key: { type: 'unit', text: "'" }, spoken: 'ft' },
  in: { key: { type: 'unit', text: '"' }, spoken: 'in' },
  mm: { key: { type: 'unit', text: ' mm' }, spoken: 'mm' },
};

/** Keys are a fixed grid, so their text can grow only so far. */
const MOST_TEXT_SCALE = 1.25;

function KeyButton({ face, target }: { face: string; target: KeypadTarget }): ReactElement {
  const styles = useStyles();
  const { key, spoken } = NAMED_KEYS[face] ?? {
    key: { type: face.length > 1 ? 'fraction' : 'character', text: face },
    spoken: face,
  };
  const variant = face.length === 1 ? 'title' : face === 'space' ? 'small' : 'strong';
  return (
    <Touchable
      aria-label={spoken}
      onPress={() => target.press(key)}
      style={[styles.key, key.type !== 'character' && styles.sideKey]}
    >
      {key.type === 'backspace' ? (
        <Icon name="backspace" />
      ) : (
        <Text variant={variant} numberOfLines={1} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {face}
        </Text>
      )}
    </Touchable>
  );
}

/** A tape-measure keypad: phones' number pads have no slash or space. */
export const Keypad = memo(function Keypad({ target }: { target: KeypadTarget }): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label={`Keypad for ${target.label.toLowerCase()}`}
      style={styles.keypad}
      {...KEEP_FOCUS}
    >
      <View style={styles.row}>
        <Touchable onPress={() => target.press({ type: 'clear' })} style={[styles.key, styles.sideKey]}>
          <Text variant="strong" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            Clear
          </Text>
        </Touchable>
        <Touchable filled onPress={target.done} style={[styles.key, styles.done]}>
          <Text variant="figure" tone="paper" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            Done
          </Text>
        </Touchable>
      </View>
      {ROWS[target.name].map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((face) => (
            <KeyButton key={face} face={face} target={target} />
          ))}
        </View>
      ))}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  keypad: {
    gap: 1,
    alignItems: 'center',
    backgroundColor: colors.rule,
    borderTopWidth: BOX.borderWidth,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row', gap: 1, width: '100%', maxWidth: MAX_WIDTH },
  key: { flex: 1, alignItems: 'center', backgroundColor: colors.paper },
  sideKey: { backgroundColor: colors.ground },
  done: { flex: 2, flexBasis: 2, backgroundColor: colors.accent },
}));
