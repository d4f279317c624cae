import { TextInput, type HostInstance } from 'react-native';

/** Puts the caret or selection in an input, and the focus with it. */
export function selectText(input: TextInput | null, start: number, end: number): void {
  input?.focus();
  input?.setSelection(start, end);
}

export const inputToKeepInSight = (): HostInstance | null => TextInput.State.currentlyFocusedInput();
