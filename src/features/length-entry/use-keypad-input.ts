import { use, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, Platform, type TextInput, type TextInputProps, type View } from 'react-native';

import { selectText } from '@/components/text-focus';
import type { LengthFieldName } from '@/features/core/length/fields';

import { pressKey, type Key, type Selection } from './key-press';
import { KeypadContext } from './length-form';

interface Options {
  name: LengthFieldName;
  label: string;
  shown: string;
  onType(text: string): void;
  onLeave(): void;
}

interface KeypadInput {
  focused: boolean;
  inputProps: TextInputProps & { ref: RefObject<TextInput | null> };
  /** For the view around the input and its message, which the keypad keeps in sight. */
  frameProps: { ref: RefObject<View | null>; collapsable: false; onLayout(): void };
  /** Has the next key start a new value, as it does on entering the field. */
  startAfresh(): void;
}

/** Joins a real text input to the form's keypad, so that both type at the same caret. */
export function useKeypadInput({ name, label, shown, onType, onLeave }: Options): KeypadInput {
  const dock = use(KeypadContext);
  const input = useRef<TextInput>(null);
  const frame = useRef<View>(null);
  const selection = useRef<Selection>({ start: 0, end: 0 });
  const [focused, setFocused] = useState(false);
  /** A selection to set once the input shows the text it belongs to. */
  const wanted = useRef<Selection | 'all' | null>(null);
  const [, rerender] = useState({});
  const latest = useRef({ shown, onType });

  useLayoutEffect(() => {
    latest.current = { shown, onType };
    if (wanted.current && focused) {
      selection.current = wanted.current === 'all' ? { start: 0, end: shown.length } : wanted.current;
      selectText(input.current, selection.current.start, selection.current.end);
    }
    wanted.current = null;
  });

  function select(range: Selection | 'all'): void {
    wanted.current = range;
    rerender({});
  }

  function press(key: Key): void {
    const { text, caret } = pressKey(latest.current.shown, selection.current, key);
    latest.current.onType(text);
    select({ start: caret, end: caret });
  }

  return {
    focused,
    startAfresh: () => select('all'),
    frameProps: { ref: frame, collapsable: false, onLayout: () => focused && dock?.reveal(frame.current) },
    inputProps: {
      ref: input,
      value: shown,
      inputMode: 'none',
      // Android would select again after the first key, so on the phones `onFocus` does it.
      selectTextOnFocus: Platform.OS === 'web',
      onChangeText: onType,
      onSelectionChange: (event) => (selection.current = event.nativeEvent.selection),
      // Android would leave the last field's keyboard up, over the keypad.
      onPressIn: () => !focused && Keyboard.isVisible() && Keyboard.dismiss(),
      onFocus() {
        setFocused(true);
        select('all');
        dock?.open({ name, label, press, done: () => input.current?.blur(), view: () => frame.current });
      },
      onBlur() {
        setFocused(false);
        dock?.close(name);
        onLeave();
      },
    },
  };
}
