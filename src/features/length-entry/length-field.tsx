import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { ChoiceCells } from '@/components/cells';
import { Field } from '@/components/field';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { TYPE, makeStyles } from '@/components/theme';
import { echoOf } from '@/features/core/length/echo';
import { FIELD_RULES, readLengthField, type LengthFieldName } from '@/features/core/length/fields';
import type { DisplayMode } from '@/features/core/length/format';
import { isUnfinished, likelyMeant } from '@/features/core/length/slips';

import { presetsFor } from './presets';
import { useKeypadInput } from './use-keypad-input';

interface Props {
  name: LengthFieldName;
  label?: string;
  /** As typed. Only the user's own edit changes it; the display mode changes how it is shown. */
  text: string;
  mode: DisplayMode;
  onChange(text: string): void;
  /** Called as the user starts to type over the value on show. */
  onBegin?(): void;
  errorSuffix?: string;
}

/** Stock length or kerf entry, inside a `LengthForm`. */
export function LengthField(props: Props): ReactElement {
  const { name, label = FIELD_RULES[name].title, text, mode, onChange, onBegin, errorSuffix } = props;
  const { format, range } = FIELD_RULES[name];
  const styles = useStyles();
  const [typing, setTyping] = useState(false);
  const { value, error } = readLengthField(name, text);
  const shown = typing || value === null ? text : format(value, mode);

  const { focused, inputProps, frameProps, startAfresh } = useKeypadInput({
    name,
    label,
    shown,
    onType(typed) {
      if (!typing) onBegin?.();
      setTyping(true);
      onChange(typed);
    },
    onLeave: () => setTyping(false),
  });

  function choose(chosen: string): void {
    setTyping(false);
    onChange(chosen);
    startAfresh();
  }

  const quiet = error === null || (focused && isUnfinished(name, text));
  const guesses = likelyMeant(name, text);
  return (
    <View>
      <View {...frameProps}>
        <Field
          {...inputProps}
          label={label}
          note={value === null ? range : echoOf(name, shown, value, mode)}
          error={quiet ? null : [error, errorSuffix].join(' ').trim()}
          style={[styles.input, focused && styles.focused]}
        >
          {guesses.length > 0 && (
            <Row>
              <Text variant="small">Did you mean</Text>
              {guesses.map((guess) => (
                <Button key={guess} title={`${guess}?`} onPress={() => choose(guess)} />
              ))}
            </Row>
          )}
        </Field>
      </View>
      <ChoiceCells
        label={`Presets for ${label.toLowerCase()}`}
        choices={presetsFor(name, mode)}
        current={value}
        onChoose={(preset) => choose(format(preset.value, 'fraction'))}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  input: { ...TYPE.slab, fontSize: 20 },
  focused: { backgroundColor: colors.tint },
}));
