import { pressKey } from '@/features/length-entry/key-press';

const character = (text) => ({ type: 'character', text });
const fraction = (text) => ({ type: 'fraction', text });
const unit = (text) => ({ type: 'unit', text });

// [ and ] are the ends of the selection.
test.each([
  ['[96"]', character('1'), '1[]'],
  ['9[]6', character('2'), '92[]6'],
  ['92[]', fraction('5/8'), '92 5/8[]'],
  ['92 []', fraction('5/8'), '92 5/8[]'],
  ['92 1/2"[]', fraction('5/8'), '92 5/8[]'],
  ['92[]"', fraction('5/8'), '92 5/8[]"'],
  ["7'[]", fraction('3/4'), "7' 3/4[]"],
  ['[1/8"]', fraction('3/32'), '3/32[]'],
  ['8[]', unit("'"), "8'[]"],
  ['[8"]', unit("'"), "8'[]"],
  ['8[]"', unit("'"), "8'[]"],
  ['2.4 mm[]', unit('"'), '2.4"[]'],
  ['2.4 mm[]', { type: 'backspace' }, '2.4[]'],
  ['92[] 5/8', { type: 'backspace' }, '9[] 5/8'],
  ['[]92', { type: 'backspace' }, '[]92'],
  ['9[2 5]/8', { type: 'backspace' }, '9[]/8'],
  ['9[]2', { type: 'clear' }, '[]'],
])('%s and %j make %s', (marked, key, expected) => {
  const selection = { start: marked.indexOf('['), end: marked.indexOf(']') - 1 };
  const { text, caret } = pressKey(marked.replace(/[[\]]/g, ''), selection, key);
  expect(`${text.slice(0, caret)}[]${text.slice(caret)}`).toBe(expected);
});
