import * as fc from 'fast-check';
import { applyFix, applyFixToAll } from '@/features/core/cut-list/apply-fixes';
import type { Cut, ErrorLine, Fix } from '@/features/core/cut-list/types';
import { formatExact } from '@/features/core/length/format';
import { errorsOf, jumbledLine, outcome, read } from './support';

function fixNamed(text: string, title: string): [ErrorLine, Fix] {
  const [line] = errorsOf(read(text));
  const fix = line?.fixes.find((offered) => offered.title === title);
  if (!line || !fix) throw new Error(`No fix ${title} among ${line?.fixes.map((offered) => offered.title)}`);
  return [line, fix];
}

const tap = (text: string, title: string): string => applyFix(text, ...fixNamed(text, title));
const tapAll = (text: string, title: string): string =>
  applyFixToAll(text, read(text), fixNamed(text, title)[1].kind);

describe('one tap', () => {
  test.each([
    ['3 24', '24" × 3', '24" x 3'],
    ['3 24', '3" × 24', '3" x 24'],
    ['- 4 - 30 legs', '30" × 4', '- 30" x 4 legs'],
    ['24,5 x2', '24 1/2" × 2', '24 1/2" x 2'],
    ['24 - 1/2 x2', '24 1/2" × 2', '24 1/2" x 2'],
    ['41/2', '4 1/2" × 1', '4 1/2" x 1'],
    ['2x4', '2x4:', '2x4:'],
    ['2x4', '2" × 4', '2" x 4'],
    ['3 2x4x8 studs', '96" × 3', '2x4 @ 96" x 3 studs'],
    ['Casing:', 'Material [Casing]', '[Casing]'],
    ['8 screws', 'Skip', '# 8 screws'],
    ['2 @ 30" each side', '30" × 4', '30" x 4 # each side'],
    ['4 - 30, 2 - 20', '30" × 4, 20" × 2', '30" x 4\n20" x 2'],
    ['2x4: 2 @ 30" and 20"', '30" × 2, 20" × 2', '2x4 @ 30" x 2\n2x4 @ 20" x 2'],
    ['24x3 30x2', '24" × 3, 30" × 2', '24" x 3\n30" x 2'],
    ['81" 80" 36"', '81" × 1, 80" × 1, 36" × 1', '81" x 1\n80" x 1\n36" x 1'],
    ['Qty,Length,Part\n,30,"top\nrail"\n2,20,leg', 'Skip', 'Qty,Length,Part\n# ,30,"top rail"\n2,20,leg'],
    ['Part,Qty,Length\n#1,2,30', '30" × 2', 'Part,Qty,Length\nNo. 1,2,30'],
    ['#2 pine 2x4 @ 30"', '30" × 1', '2x4 @ 30" x 1 # #2 pine'],
    ['Part\tQty\tLength\nleg\t\t30', '30" × 1', 'Part\tQty\tLength\nleg\t1\t30" x 1'],
    ['No.,Length,Part\n4,30,"leg, front"', '30" × 4', 'No.,Length,Part\n4,30" x 4,"leg, front"'],
  ])('%j by %s becomes %j', (text, title, fixed) => {
    expect(tap(text, title)).toBe(fixed);
  });

  test('keeps the other lines and their line ends', () => {
    expect(tap('24x3\r\n\r\n3 24\r30x2\n', '24" × 3')).toBe('24x3\r\n\r\n24" x 3\r30x2\n');
  });

  test('settles only its own line of a list that may be numbered', () => {
    expect(errorsOf(read(tap('1 - 30"\n2 - 24"\n3 - 18"', '24" × 1')))).toMatchObject([{ lineNo: 3 }]);
  });

  test('skipping a numbered line keeps the numbering of the rest', () => {
    expect(outcome(tap('1. 24x3\n2. 8 screws\n3. 30', 'Skip'))).toBe('24x3, 30x1');
  });
});

describe('one tap for all of a kind', () => {
  test('makes the same choice on every line', () => {
    expect(outcome(tapAll('4 - 30\r\n24x3\r\n20 - 6', '30" × 4'))).toBe('30x4, 24x3, 6x20');
  });

  test('skips the hardware and no other line', () => {
    const text = '16 3/8" washers\n3 24\nNotes\n150\nWood glue';
    expect(tapAll(text, 'Skip')).toBe('# 16 3/8" washers\n3 24\nNotes\n150\n# Wood glue');
  });

  test('does not skip a likely cut with the things to buy', () => {
    expect(tapAll(`Materials\n2 - 2x4x8'\n4 - 2x4 @ 30"`, 'Skip')).toBe(
      `Materials\n# 2 - 2x4x8'\n4 - 2x4 @ 30"`,
    );
  });

  test('makes a page from a plan site runnable in two taps', () => {
    const page = [
      'Shopping List',
      '3 - 2x4 @ 8 feet long',
      '1 - 1x6x8',
      '2 1/2" pocket hole screws',
      'Tape measure',
      'Cut List',
      '4 - 2x4 @ 17" (legs)',
      '3 - 1x6 @ 30" (top)',
      '*Measure to fit',
    ].join('\n');
    expect(outcome(tapAll(tapAll(page, 'Skip'), 'Skip'))).toBe('17x4 2x4, 30x3 1x6');
  });
});

describe('every fix', () => {
  const titleOf = (cut: Cut): string => `${formatExact(cut.length, 'fraction')} × ${cut.qty}`;

  /** Checks the fixes of the last line, and returns the cuts that each reading gives. */
  function readingsOfLastLine(text: string): Cut[][] {
    const lineNo = text.split('\n').length;
    const line = errorsOf(read(text)).find((error) => error.lineNo === lineNo);
    if (!line) return [];
    expect(line.fixes.at(-1)?.title).toBe('Skip');
    expect(new Set(line.fixes.map(({ kind }) => kind)).size).toBe(line.fixes.length);
    return line.fixes.flatMap((fix) => {
      const after = read(applyFix(text, line, fix));
      const cuts = after.cuts.filter((cut) => cut.lineNo >= lineNo);
      expect(errorsOf(after).filter((error) => error.lineNo >= lineNo)).toEqual([]);
      const promised =
        fix.kindTitle === 'Material heading' ? [] : (fix.title.match(/[\d ./]+" × \d+/g) ?? []);
      expect(cuts.slice(0, 4).map(titleOf)).toEqual(promised.map((title) => title.trim()));
      return cuts.length > 0 ? [cuts] : [];
    });
  }

  test('reads back as its title says, wherever the line stands', () => {
    const above = fc.constantFrom('', '[Casing]\n', 'Shopping list\n', 'Qty,Length\n2,30\n', 'Length (ft)\n');
    fc.assert(
      fc.property(above, jumbledLine, (context, line) => void readingsOfLastLine(context + line)),
      { numRuns: 4000 },
    );
  });

  test('reads back as its title says in a table', () => {
    const headers = fc.shuffledSubarray(['Qty', 'Part', 'Material', 'Width', 'No.', 'Cut length (ft)'], {
      maxLength: 4,
    });
    const cell = fc.oneof(
      fc.constantFrom('', '2', '4', '30', '24 1/2"', 'leg', '2x4', 'plywood'),
      jumbledLine,
    );
    const cells = fc.array(cell, { minLength: 2, maxLength: 5 });
    fc.assert(
      fc.property(headers, cells, fc.constantFrom('\t', ',', ';', '|'), (names, row, delimiter) => {
        readingsOfLastLine(`${['Length', ...names].join(delimiter)}\n${row.join(delimiter)}`);
      }),
      { numRuns: 3000 },
    );
  });

  test('keeps the label and the material', () => {
    const doubtful = fc.constantFrom(
      (label: string) => `3 2x4x8 ${label}`,
      (label: string) => `4 - 2x4 - 30 ${label}`,
      (label: string) => `2x4:\n4 - 30 ${label}`,
      (label: string) => `Material\tLength\tQty\tPart\n2x4\t30\t\t${label}`,
      (label: string) => `No.;Part;Length;Stock\n4;${label};30;2x4`,
    );
    const labels = fc.constantFrom('legs', 'top rail', 'señal 框', 'left, front', '45° miter', 'Bob’s bench');
    fc.assert(
      fc.property(doubtful, labels, (write, label) => {
        const cuts = readingsOfLastLine(write(label)).flat();
        expect(cuts.length).toBeGreaterThan(0);
        for (const cut of cuts) expect(cut).toMatchObject({ material: '2x4', label });
      }),
    );
  });
});
