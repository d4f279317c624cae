import { isUnfinished, likelyMeant } from '@/features/core/length/slips';

test.each([
  ['stock', '8', ['8 ft']],
  ['stock', '10.5', ['10.5 ft']],
  ['stock', '925/8', ['92 5/8']],
  ['stock', "7' 85/8", ["7' 8 5/8"]],
  ['stock', '9211/16', ['92 11/16', '921 1/16']],
  ['stock', '92 58', ['92 5/8']],
  ['stock', '9 6', [`9' 6"`]],
  ['stock', "96'", ['96"']],
  ['stock', '1,200', ['1200']],
  ['kerf', '18', ['1/8']],
  ['kerf', '332', ['3/32']],
  ['kerf', '125', ['.125']],
  ['kerf', '2.4', ['2.4 mm']],
  ['kerf', '8/1', ['1/8']],
  ...['96', '8"', "8'", '92 5/8', '0', ''].map((text) => ['stock', text, []]),
  ...['1/8', '.098', '0', '2.4 mm', '1"'].map((text) => ['kerf', text, []]),
])('%s "%s" offers %j', (name, typed, guesses) => {
  expect(likelyMeant(name, typed)).toEqual(guesses);
});

test.each([
  ['stock', ''],
  ['stock', '92 5'],
  ['stock', '92 5/'],
  ['stock', '92 5/1'],
  ['stock', '92-'],
  ['stock', '8 f'],
  ['stock', '8 fe'],
  ['stock', '96 i'],
  ['stock', "7'-"],
  ['kerf', '.'],
  ['kerf', '3'],
  ['kerf', '3/'],
  ['kerf', '3/3'],
  ['kerf', '15'],
  ['kerf', '2.'],
  ['kerf', '2.4'],
  ['kerf', '2.4 m'],
])('%s "%s" is on its way to a length', (name, typed) => {
  expect(isUnfinished(name, typed)).toBe(true);
});

test.each([
  ['stock', '1300'],
  ['stock', '0'],
  ['stock', '96 1/0'],
  ['stock', 'abc'],
  ['stock', '925/8'],
  ['kerf', '18'],
])('%s "%s" is wrong already', (name, typed) => expect(isUnfinished(name, typed)).toBe(false));
