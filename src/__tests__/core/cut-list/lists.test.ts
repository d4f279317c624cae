import { MESSAGES } from '@/features/core/cut-list/causes';
import * as limits from '@/features/core/cut-list/limits';
import { readCutList } from '@/features/core/cut-list/read-cut-list';
import { brief, errorsOf, outcome, read } from './support';

describe('materials', () => {
  test.each([
    ['Cut list:\n2x4:\n24x3\n\nFrom 1x6 stock\n30x2', '24x3 2x4, 30x2 1x6'],
    ['18\n[Casing]\n82x4\n[Base]\n60\n[casing]\n34', '18x1, 82x4 Casing, 60x1 Base, 34x1 Casing'],
    ['[2 X 4]\n24\n1x6s\n30\n40 2×4', '24x1 2x4, 30x1 1x6, 40x1 2x4'],
    ['2 - 2x4 cedar @ 30"\n3 - 2x4 Cedar @ 20"', '30x2 2x4, 20x3 2x4'],
    ['2 - 2x4 PT @ 30"\n3 - 2x4 @ 20"', '30x2 2x4 treated, 20x3 2x4'],
    ['2x4 cedar:\n30\n2x4:\n20\n40 2x4 for cedar box', '30x1 2x4 cedar, 20x1 2x4, 40x1 2x4'],
  ])('%j is %s', (text, cuts) => {
    expect(outcome(text)).toBe(cuts);
  });

  test('a second title may name a material, so it asks', () => {
    expect(outcome('Casing cut list\n82x4\nBase cut list\n60x2')).toBe(`line 3: ${MESSAGES.note}`);
  });
});

describe('numbering', () => {
  test('that counts up from 1 is dropped, also when it starts again', () => {
    expect(outcome('1. 24x3\n2. 30 1/2\n1) 18x2\n2) 4 - 20"')).toBe('24x3, 30.5x1, 18x2, 20x4');
  });

  test('that breaks off may be quantities', () => {
    expect(errorsOf(read('1) 30"\n2) 24"\n2) 18"'))).toHaveLength(3);
  });

  test('quantities that count up from 1 may be numbering', () => {
    expect(errorsOf(read('1 - 30"\n2 - 24"\n3 - 18"'))).toMatchObject([{ lineNo: 2 }, { lineNo: 3 }]);
    expect(outcome('1 - 30"\n2 - 24"\n2 - 18"')).toBe('30x1, 24x2, 18x2');
  });
});

test('boards under a shopping list are not cuts, until the cut list starts', () => {
  const list = read('Shopping list\n8 - 2x4 @ 8 feet long\nCut list\n2 - 2x4 @ 8 feet long');
  expect(errorsOf(list)).toMatchObject([{ lineNo: 2, message: MESSAGES.shopping }]);
  expect(list.cuts.map(brief)).toEqual(['96x2 2x4']);
});

test('what stands above the title of the cut list may not be a cut', () => {
  const list = read(`72" Farmhouse Table\n8 - 2x4x8'\n30" Bench\nCut list:\n4 - 30"`);
  expect(errorsOf(list).map(({ lineNo }) => lineNo)).toEqual([1, 2, 3]);
  expect(list.cuts.map(brief)).toEqual(['30x4']);
});

test.each([
  ['72" Farmhouse Table\n4 - 30"', `line 1: ${MESSAGES.heading}`],
  ['8 ft picnic bench\n4 - 30"', `line 1: ${MESSAGES.heading}`],
  ['72" table top\n4 - 30"', '72x1, 30x4'],
  ['72" x 2 bench\n40" bench', '72x2, 40x1'],
  ['No. 2 24"', `line 1: ${MESSAGES['which-quantity']}`],
  ['4 - 3 inch eyebolts', `line 1: ${MESSAGES.hardware}`],
])('a title, a part number or hardware is not taken for a cut: %j', (text, expected) => {
  expect(outcome(text)).toBe(expected);
});

test.each([
  ['Qty\nLength\n4\n29\n2\n45', [3, 4, 5, 6]],
  ['# Legs\n4\n29"\n# Aprons\n2\n45"', [2, 5]],
  ['# 4\n29"\n2\n45"', [3]],
  ['4\n29"\n30\n2\n45"', []],
  ['6\n24 1/2\n8\n30 1/4', []],
])('in %j, lines %j may be cells of a table pasted one to a line', (text, lineNos) => {
  expect(errorsOf(read(text))).toMatchObject(
    lineNos.map((lineNo) => ({ lineNo, message: MESSAGES.stacked })),
  );
});

test.each(['<left>', 'left?', 'check it!', 'grade A+', '{spare} rail'])(
  'the label %s keeps its punctuation',
  (label) => {
    expect(read(`24x3 ${label}`).cuts).toMatchObject([{ qty: 3, label }]);
  },
);

test('every line that is not blank is shown, by its physical line', () => {
  const { lines, pieceCount } = read('# hall\r\n\r\n2x4:\r24x3\nabc');
  expect(lines).toMatchObject([
    { lineNo: 1, start: 0, raw: '# hall', type: 'skipped', note: 'Skipped' },
    { lineNo: 3, start: 10, raw: '2x4:', type: 'skipped', note: 'Material: 2x4' },
    { lineNo: 4, start: 15, raw: '24x3', type: 'cuts', cuts: [{ lineNo: 4, qty: 3 }] },
    { lineNo: 5, start: 20, raw: 'abc', type: 'error' },
  ]);
  expect(pieceCount).toBe(3);
});

describe('limits', () => {
  test('a piece may be as long as the stock, and any length while the stock is unknown', () => {
    expect(read('96', 96).cuts).toHaveLength(1);
    expect(errorsOf(read('96 1/64', 96))[0]?.message).toContain('longer than stock');
    expect(readCutList('5000', null).cuts).toHaveLength(1);
  });

  test.each([
    ['cut lines', `# note\n\n${'10\n'.repeat(500)}`, '10', limits.TOO_MANY_LINES],
    ['pieces', '10x999\n11x999\n12x2\n', '13', limits.TOO_MANY_PIECES],
    ['characters', `24\n#${'-'.repeat(99_996)}`, '-', limits.TEXT_TOO_LONG],
    ['lines in error', 'abc\n'.repeat(1000), 'abc', limits.TOO_MANY_ERRORS],
  ])('on %s', (_, atLimit, oneMore, message) => {
    expect(read(atLimit).limitError).toBeNull();
    expect(read(atLimit + oneMore).limitError).toBe(message);
  });

  test('a label holds 200 characters', () => {
    expect(outcome(`24x2 ${'🙂'.repeat(200)}`)).toBe('24x2');
    expect(outcome(`24x2 ${'a'.repeat(201)}`)).toBe(`line 1: ${MESSAGES['long-label']}`);
  });
});
