import { MESSAGES, type Cause } from '@/features/core/cut-list/causes';
import { outcome, read } from './support';

describe('one table, however it is saved', () => {
  const clean = 'Part,Qty,Length,Material\nleg,4,29.5,2x4\ntop rail,2,48,1x6';
  test.each([
    ['as CSV', clean],
    ['with tabs', clean.replaceAll(',', '\t')],
    ['with semicolons and decimal commas', `sep=;\n${clean.replaceAll(',', ';').replace('.', ',')}`],
    ['with a quoted decimal comma', clean.replace('29.5', '"29,5"')],
    ['with every cell quoted and spaced', clean.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', ')],
    ['with a byte-order mark and CRLF', `\ufeff${clean.replaceAll('\n', '\r\n')}\r\n`],
    ['in capitals', clean.replace(/^.*/, (header) => header.toUpperCase()).replace('2x4', '2X4')],
    ['under titles', `Porch bench,,,\nDrawn 2024-05-01\n\n${clean}`],
    ['with empty rows and trailing commas', clean.replaceAll('\n', ',\n,,,\n')],
    ['with whole numbers as decimals', clean.replace(',4,', ',4.0,').replace('48', '48.00')],
    [
      'in Markdown',
      `\`\`\`\n${clean.replace(/.+/g, (row) => `| ${row.replaceAll(',', ' | ')} |`).replace('\n', '\n|---|--:|\n')}\n\`\`\``,
    ],
    ['with a line break in a cell', clean.replace('top rail', '"top\nrail"')],
    [
      'with tabs, and a line break in a cell',
      clean.replaceAll(',', '\t').replace('top rail', '"top\r\nrail"'),
    ],
    ['with a line break in the header', clean.replace('Length', '"Length\n(in)"')],
    ['lined up with spaces', clean.replaceAll(',', '    ')],
  ])('%s', (_, text) => {
    expect(outcome(text)).toBe('29.5x4 2x4, 48x2 1x6');
    expect(read(text).cuts.map((cut) => cut.label)).toEqual(['leg', 'top rail']);
  });
});

describe('a table reads', () => {
  test.each([
    ['Qty,Length (ft)\n2,6\n1,7.5\n1,30"', '72x2, 90x1, 30x1'],
    ['Feet,Inches,Qty\n6,3,2', '75x2'],
    ['Length,Unit,Qty\n8,ft,2\n30,in,1', '96x2, 30x1'],
    ['Length (ft)\n6\n7.5', '72x1, 90x1'],
    ['Length (mm),Length (in),Total length\n762,30,90', '30x1'],
    ['Length,Qty\n"20 1/2""",4 pcs', '20.5x4'],
    ['KEY\tQTY.\tSIZE & DESCRIPTION\nA\t2\t3/4" x 5-1/2" x 36" legs', '36x2 1x6'],
    ['Size,Qty,Length,Stock\n2x10,3,141,12 ft\n2x10,1,90,8 ft', '141x3 2x10, 90x1 2x10'],
    ['Item,Length\n2x4 leg,30', '30x1 2x4'],
    ['Qty,T,W,L\n4,1 1/2,3 1/2,29', '29x4 2x4'],
    ['Qty,T,W,L,Wood\n4,3/4,2,29,Oak\n2,3/4,2,20,oak', '29x4 Oak, 20x2 Oak'],
    ['Qty,T,W,L,Wood\n4,3/4,2,29,Oak\n2,3/4,3 1/2,20,Oak', '29x4 Oak 3/4" x 2", 20x2 Oak 1x4'],
    ['Length,Width\n30,3.5\n20,5.5', '30x1 3 1/2" wide, 20x1 5 1/2" wide'],
    ['Qty\tLength\n2x4:\t\n2\t30\nLength\tQty\n1x6:\n20\t3', '30x2 2x4, 20x3 1x6'],
    ['Qty,Length\n2,30\n24x3, 20x2\n4 - 18"', '30x2, 24x3, 20x2, 18x4'],
    ['4\t24 1/2\n2\t30', '24.5x4, 30x2'],
    ['Qty,Length\n#4,20\n# 3,20\n2,30', '30x2'],
    ['Part,Qty,Length\n#leg,4,20\n#1 is optional\nrail,2,30', '30x2'],
    ['Length,Qty\n#20,4\n#20 1/2",4\n30,2', '30x2'],
    ['24.5,3\n30,2', '24.5x3, 30x2'],
    ['Legs\t4\t2x2\t29"\nRails\t2\t1x4\t30', '29x4 2x2, 30x2 1x4'],
  ])('%j as %s', (text, cuts) => {
    expect(outcome(text)).toBe(cuts);
  });
});

describe('the last row asks', () => {
  test.each<[string, Cause]>([
    ['Length (mm),Qty\n45,2', 'metric'],
    ['Length,Qty\nft,', 'unit-note'],
    ['Qty,Length\n2,', 'empty-length'],
    ['Qty,Length\n,30', 'empty-quantity'],
    ['Qty,Length\n2,#DIV/0!', 'unread-length'],
    ['Qty;Length\n2;1,125', 'unread-length'],
    ['Qty,Length\n#DIV/0!,30', 'cell-error'],
    ['Length\tQty\n#N/A\t2', 'cell-error'],
    ['Part,Qty,Length\n#1,2,30', 'hash-number'],
    ['Material,Qty,Length\n#2 pine,2,30', 'hash-number'],
    ['Part,Qty,Length\n#1,,30', 'hash-number'],
    ['#1\tLeg\t4\t29 1/2', 'hash-number'],
    ['Qty,Length\n2.5,30', 'bad-quantity'],
    ['Qty,Length\n2,24,5', 'ragged-row'],
    ['Part\tQty\tLength\tWidth\n2\t30\t3', 'ragged-row'],
    ['Length,Qty,Length,Qty\n30,2,40,3', 'ragged-row'],
    ['Qty,Length,Part\n2,30,"top', 'open-quote'],
    ['No.,Length\n4,30', 'unnamed-quantity'],
    ['Part,Length\nLegs (4),30', 'unnamed-quantity'],
    ['Rough length,Finished length\n31,30', 'two-lengths'],
    ['Part,Qty,Length\nTotal,6,108', 'summary'],
    ['ID|Qty|Length\n**Total**|6|108', 'summary'],
    ['Qty,Length,Width\n1,36,18', 'sheet'],
    ['Qty,Length,Material\n1,36,Birch plywood', 'sheet'],
    ['Item,Length,Qty\nscrews,2.5,50', 'hardware'],
    ['Length,Qty,Enabled\n30,2,false', 'switched-off'],
    ['Qty,Length\n2,30\n5', 'beside-table'],
  ])('%j: %s', (text, cause) => {
    expect(outcome(text)).toBe(`line ${text.split('\n').length}: ${MESSAGES[cause]}`);
  });
});

test('two bare columns do not show which is the quantity', () => {
  expect(outcome('24\t4\n30\t2')).toBe(`line 1: ${MESSAGES['which-quantity']}`);
});

test('rows after a cell with line breaks keep their line numbers', () => {
  expect(read('Qty,Length,Part\n2,30,"a\r\n\nb"\n1,20,c').cuts.map((cut) => cut.lineNo)).toEqual([2, 5]);
});

test('an unclosed quote does not swallow the rows up to an inch mark', () => {
  expect(outcome('Part,Qty,Length\n"top,2,30\nleg,4,29",1,8')).toBe(`line 2: ${MESSAGES['open-quote']}`);
});

test('a second cut in a cell is never folded into the label of the first', () => {
  expect(outcome('Room,Length\nHall,"30 rail\n24 leg"')).toBe(`line 2: ${MESSAGES['open-quote']}`);
  expect(outcome('Casing\t"81x2 leg\n36 head"')).toBe('81x2, 36x1');
});
