import * as fc from 'fast-check';
import { readByGrammar } from '@/features/core/cut-list/line/read-line';
import { readShortcut } from '@/features/core/cut-list/line/shortcut';
import { ROLES } from '@/features/core/cut-list/line/vocabulary';
import { formatExact, formatFeet } from '@/features/core/length/format';
import { INCH, toInches, type Ticks } from '@/features/core/length/ticks';
import { errorsOf, jumbledLine, read } from './support';

const GLYPHS: Record<string, string> = { '1/2': '½', '1/4': '¼', '3/4': '¾', '1/8': '⅛', '7/8': '⅞' };
const fraction = (length: Ticks): string => formatExact(length, 'fraction');

/** The ways to write a length with its unit. */
const LENGTH_STYLES: ((length: Ticks) => string)[] = [
  fraction,
  (length) => fraction(length).replace(' ', '-').replace('"', '”'),
  (length) => fraction(length).replace('"', ' inches'),
  (length) =>
    fraction(length).replace(/ (\d\/\d)"/, (all, part: string) => (GLYPHS[part] ? `${GLYPHS[part]}″` : all)),
  (length) => `${toInches(length)}in`,
  (length) => formatFeet(length, 'fraction'),
  (length) => formatFeet(length, 'fraction').replace("' ", '’-'),
];

/** The ways to write a quantity, a length and a size. */
const CUT_STYLES: ((qty: number, length: string, size: string) => string)[] = [
  (qty, length, size) => `${length} x${qty} ${size}`,
  (qty, length, size) => `${length}×${qty} ${size}`,
  (qty, length, size) => `${size} ${length} (${qty})`,
  (qty, length, size) => `${size} ${length} qty ${qty}`,
  (qty, length, size) => `${size} ${length} - ${qty} pcs`,
  (qty, length, size) => `${qty} ${size} @ ${length}`,
  (qty, length, size) => `${qty} – ${size} ${length}`,
  (qty, length, size) => `(${qty}) ${size} ${length}`,
  (qty, length, size) => `${qty}x ${size} ${length}`,
  (qty, length, size) => `${qty} pieces of ${size} at ${length}`,
  (qty, length, size) => `${qty} ${size && `${size} x `}${length}`,
];

const cut = fc.record({
  length: fc.integer({ min: 13 * 16, max: 144 * 16 }).map((sixteenths) => (sixteenths * INCH) / 16),
  qty: fc.integer({ min: 1, max: 12 }),
  material: fc.constantFrom(null, '2x4', '1x6', '4x4', '2x10', '5/4x6'),
  label: fc.constantFrom(null, 'legs', 'top rail', 'señal 框', 'left side'),
});
const lengthStyle = fc.constantFrom(...LENGTH_STYLES);
const lineEnd = fc.constantFrom('\n', '\r\n', '\r', '\n\n');

function expectCuts(text: string, cuts: object[]): void {
  const list = read(text);
  expect(errorsOf(list)).toEqual([]);
  expect(list.cuts).toMatchObject(cuts);
}

describe('random cuts read back', () => {
  test('from lines in any mix of forms', () => {
    const line = fc.tuple(
      cut,
      lengthStyle,
      fc.constantFrom(...CUT_STYLES),
      fc.constantFrom('', '- ', '• ', '  '),
      fc.boolean(),
    );
    fc.assert(
      fc.property(fc.array(line, { minLength: 1, maxLength: 2 }), lineEnd, (lines, end) => {
        const text = lines.map(
          ([{ length, qty, material, label }, writeLength, writeCut, bullet, isLabelFirst]) => {
            const written = writeCut(qty, writeLength(length), material ?? '').trim();
            if (label === null) return bullet + written;
            return bullet + (isLabelFirst ? `${label}: ${written}` : `${written} (${label})`);
          },
        );
        expectCuts(
          text.join(end),
          lines.map(([wanted]) => wanted),
        );
      }),
      { numRuns: 3000 },
    );
  });

  test('from one line of several, under a heading', () => {
    const separator = fc.constantFrom(', ', '; ', ' and ');
    fc.assert(
      fc.property(
        fc.array(cut, { minLength: 2, maxLength: 6 }),
        lengthStyle,
        separator,
        (cuts, writeLength, between) => {
          const line = cuts.map(({ qty, length }) => `${qty} @ ${writeLength(length)}`).join(between);
          expectCuts(
            `[Casing]\n${line}`,
            cuts.map(({ length, qty }) => ({ length, qty, material: 'Casing' })),
          );
        },
      ),
      { numRuns: 500 },
    );
  });

  test('from a table with its columns in any order', () => {
    const order = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
    const delimiter = fc.constantFrom('\t', ',', ';', ' | ');
    fc.assert(
      fc.property(
        fc.array(cut, { minLength: 1 }),
        lengthStyle,
        order,
        delimiter,
        lineEnd,
        (cuts, writeLength, columns, between, end) => {
          const rows = cuts.map(({ length, qty, material, label }) => [
            writeLength(length),
            qty,
            material,
            label,
            '$4.50',
          ]);
          const table = [['Length', 'QTY', 'material', 'Part', 'Price'], ...rows];
          expectCuts(table.map((row) => columns.map((column) => row[column]).join(between)).join(end), cuts);
        },
      ),
      { numRuns: 500 },
    );
  });
});

test('the shortcut reads a line just as the grammar does', () => {
  const word = fc.constantFrom(
    ...ROLES.keys(),
    'legs',
    'cedar',
    'half',
    'into',
    'feet',
    'four',
    'point',
    'rail',
  );
  const line = fc
    .tuple(
      fc.constantFrom('', '', '4 - ', '40 - ', '6 @ ', '3@', '2 - 2x4 @ ', '2 - 7x7 @ '),
      fc.constantFrom('24', '24"', '13 1/2', '30 in', '20.5', '20 4/12', "3'"),
      fc.constantFrom('', '', 'x3', ' x 3', ' ×50'),
      fc.array(word, { maxLength: 2 }).map((words) => words.join(' ')),
      fc.boolean(),
    )
    .map(([count, length, times, label, inBrackets]) =>
      `${count}${length}${times} ${inBrackets ? `(${label})` : label}`.trim(),
    );
  let taken = 0;
  fc.assert(
    fc.property(line, (text) => {
      const draft = readShortcut(text);
      if (draft === null) return;
      taken += 1;
      expect(readByGrammar(text, text, { stock: null, mayBeNumbered: false, suspicion: null })).toEqual([
        draft,
      ]);
    }),
    { numRuns: 10_000 },
  );
  expect(taken).toBeGreaterThan(300);
});

describe('arbitrary text', () => {
  test('never throws, and every line that is not blank is accounted for in its place', () => {
    const line = fc.oneof(
      jumbledLine,
      fc.string({ unit: 'binary' }),
      fc.constantFrom('Qty,Length', 'Length\tPart', '"'),
    );
    fc.assert(
      fc.property(fc.array(line), lineEnd, (lines, end) => {
        const text = lines.join(end);
        const physical = text.split(/\r\n|\r|\n/);
        const list = read(text);
        for (const { lineNo, start, raw } of list.lines) {
          expect([physical[lineNo - 1], text.slice(start, start + raw.length)]).toEqual([raw, raw]);
        }
        const missing = physical.filter((_, index) => !list.lines.some(({ lineNo }) => lineNo === index + 1));
        expect(missing.join('')).not.toMatch(/\w/);
        for (const { length, qty } of list.cuts) {
          expect(Number.isInteger(length) && length > 0 && length <= 144 * INCH).toBe(true);
          expect(Number.isInteger(qty) && qty >= 1 && qty <= 999).toBe(true);
        }
      }),
      { numRuns: 1000 },
    );
  });

  /** The steps of a reading: searches in strings, scans of arrays, and the characters it writes. */
  function workOf(text: string): number {
    let work = 0;
    const { exec } = RegExp.prototype;
    const { indexOf, includes } = Array.prototype;
    const weighed = <Result>(method: (...args: never[]) => Result) =>
      function (this: unknown[], ...args: never[]): Result {
        work += this.length ?? 1;
        return method.apply(this, args);
      };
    Object.assign(RegExp.prototype, { exec: weighed(exec) });
    Object.assign(Array.prototype, { indexOf: weighed(indexOf), includes: weighed(includes) });
    try {
      const { lines } = read(text);
      return work + JSON.stringify(lines).length;
    } finally {
      Object.assign(RegExp.prototype, { exec });
      Object.assign(Array.prototype, { indexOf, includes });
    }
  }

  test('takes work in proportion to its length', () => {
    const header = fc.constantFrom('', 'Length,Qty,Material\n');
    fc.assert(
      fc.property(header, jumbledLine, fc.constantFrom('', ' ', ', ', '\n'), (above, line, between) => {
        const [short, long] = [50, 400].map((copies) => workOf(above + (line + between).repeat(copies)));
        expect(long).toBeLessThan(12 * (short ?? 0));
      }),
      { numRuns: 150 },
    );
  });
});
