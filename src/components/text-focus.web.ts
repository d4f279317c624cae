import type { TextInput } from 'react-native';

export function selectText(input: TextInput | null, start: number, end: number): void {
  const element = input as unknown as HTMLTextAreaElement | HTMLInputElement | null;
  // A text area scrolls to its caret only as it gains the focus.
  if (element instanceof HTMLTextAreaElement) element.blur();
  element?.setSelectionRange(start, start);
  element?.focus();
  element?.setSelectionRange(start, end);
}

/** None: a browser scrolls to its focused input by itself. */
export const inputToKeepInSight = (): null => null;
