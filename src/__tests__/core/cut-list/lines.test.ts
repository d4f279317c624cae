import { MESSAGES, type Cause } from '@/features/core/cut-list/causes';
import { outcome, read } from './support';

// The expected readings are model-labelled.
describe('a line reads', () => {
  test.each([
    ['24x3', '24x3'],
    ['3x24', '3x24'],
    ['24-1/2 X 2,', '24.5x2'],
    ['3/4', '0.75x1'],
    ['2" x 4', '2x4'],
    ['24½” ×2', '24.5x2'],
    ['\ufeff24\u00a01/2 x２', '24.5x2'],
    [`5'-6" x2`, '66x2'],
    [`6'3`, '75x1'],
    ['2 feet, 4 inches', '28x1'],
    ['15-inch x3', '15x3'],
    ['4 - 30"', '30x4'],
    ['6 @ 41', '41x6'],
    ['5: 13 1/2', '13.5x5'],
    ['2x 47"', '47x2'],
    ['2x 24 1/2', '24.5x2'],
    ['(5) 18', '18x5'],
    ['3 pieces, 11 3/8 inches long', '11.375x3'],
    ['qty 2 35"', '35x2'],
    ['Length: 30, Qty: 4', '30x4'],
    ['24 legs x4', '24x4'],
    ['24" (x4)', '24x4'],
    ['30" 2 each', '30x2'],
    ['30" - 4', '30x4'],
    [`6' 3 pcs`, '72x3'],
    ['4 legs at 30"', '30x4'],
    ['cut two at 24 and three at 18', '24x2, 18x3'],
    ['24x3, 30x2; 18', '24x3, 30x2, 18x1'],
    ['24 left, 30 right', '24x1, 30x1'],
    ['30" (76 cm) x4', '30x4'],
    ['4 - 8x8 posts 96"', '96x4 8x8'],
    ['83, 34, 83', '83x1, 34x1, 83x1'],
    ['- 44.5" x 3', '44.5x3'],
    ['~ 24 1/2" x2', '24.5x2'],
    ['[x] **4** @ 30', '30x4'],
    ['4 - 2x4 @ 51" (top)', '51x4 2x4'],
    ['(3) 2″ x 6″ @ 66″', '66x3 2x6'],
    ['4 2x4x36', '36x4 2x4'],
    ['4 x 2x4 x 30"', '30x4 2x4'],
    ['2x4x30"x4', '30x4 2x4'],
    [`Two 2x4's cut to 48 inches`, '48x2 2x4'],
    [`2 8' 2x4s`, '96x2 2x4'],
    ['12 5/4x6 @ 40"', '40x12 5/4x6'],
    ['24x3 2X4 blocking', '24x3 2x4'],
    ['36" x 2" x 4"', '36x1 2x4'],
    ['A Legs 4 1-1/2" x 3-1/2" x 28"', '28x4 2x4'],
    ['3/4" T x 3 1/2" W x 28" L', '28x1 1x4'],
    ['2 - 3/4" x 2" x 30"', '30x2 3/4" x 2"'],
    ['4 – 2×4 @ 30″ and 2 @ 20″', '30x4 2x4, 20x2 2x4'],
    ['2 pieces of 1×4 – 48″ long, 3 pieces of 1×6 – 30″ long', '48x2 1x4, 30x3 1x6'],
  ])('%j as %s', (line, cuts) => {
    expect(outcome(line)).toBe(cuts);
  });
});

describe('a label', () => {
  test.each([
    ['24 inside corner', '24x1', 'inside corner'],
    ['25 xtra', '25x1', 'xtra'],
    ['24 door 2', '24x1', 'door 2'],
    ['24x3 door 2', '24x3', 'door 2'],
    ['30x2 for 36" opening', '30x2', 'for 36" opening'],
    ['80x2 32" door', '80x2', '32" door'],
    ['31x2 2nd floor', '31x2', '2nd floor'],
    ['32x2 45 deg miter', '32x2', '45 deg miter'],
    ['33x2 left, right', '33x2', 'left, right'],
    ['14 1/2 x6 nail strips', '14.5x6', 'nail strips'],
    ['24x2 señal 框 🙂', '24x2', 'señal 框 🙂'],
    ['24x3 long rails', '24x3', 'long rails'],
    ['Legs: 4 @ 31"', '31x4', 'Legs'],
    ['Shelf 1 - 30" x2', '30x2', 'Shelf 1'],
    ['Door 2: 81 1/4', '81.25x1', 'Door 2'],
    ['36 double miter', '36x1', 'double miter'],
    ['36 LP/SP', '36x1', 'LP/SP'],
    ['2-ply 2x10 @ 75"', '75x2 2x10', 'ply'],
    ['4 @ 30" (2 per side)', '30x4', '2 per side'],
    ['2 - 2x4 @ 30" (both ends cut at 10 degrees)', '30x2 2x4', 'both ends cut at 10 degrees'],
    ['24x3 # 30x2, 2x4 screws', '24x3', '30x2, 2x4 screws'],
  ])('in %j leaves %s and is %j', (line, cuts, label) => {
    expect(outcome(line)).toBe(cuts);
    expect(read(line).cuts[0]?.label).toBe(label);
  });

  test.each([
    ['Door 1: 81 1/4, 81 1/4, 36 1/2 head', ['Door 1', 'Door 1', 'head']],
    ['Bath - 2 @ 81, 1 @ 33', ['Bath', 'Bath']],
    ['2 @ 81 legs, 1 @ 33', ['legs', null]],
  ])('among the cuts of %j is %j', (line, labels) => {
    expect(read(line).cuts.map((cut) => cut.label)).toEqual(labels);
  });
});

describe('a line asks', () => {
  const lines: Partial<Record<Cause, string[]>> = {
    'too-long': ['145', `4 - 2x4 @ 13'`, '9'.repeat(400)],
    zero: ['0x2'],
    negative: ['-24'],
    'zero-denominator': ['24 1/0'],
    'improper-fraction': ['24 3/2', '41/2'],
    'bad-quantity': ['24x0', '24x1000', '30" x'],
    metric: ['45 mm x2', '60cm', '2 meters', '2x4 @ 1200mm'],
    garbled: ['24\ufffd x2', '24Â½ x2', '2\u00004\u0000'],
    'odd-digits': ['24¹/₂ x2'],
    note: ['Casing:', 'abc'],
    'numbered-note': ['Bedroom 2', 'Sides (make 2):', '45 Oak Street', '123 Main St'],
    heading: ['36" door:', `From 2x4x8' stock`, `2x4x8'`],
    'no-length': ['24x', '30 pcs'],
    'size-alone': ['2x4', '2x4 blocks', '2x4 @ 16" on center', '## 2x4'],
    'hash-number': ['#2 pine 2x4 @ 30"', '#2 2x4 @ 30" x4'],
    'cell-error': ['#REF!\t24'],
    'unit-note': ['Units: mm'],
    sentence: ['Attach the legs 3" from the end'],
    summary: ['Total: 240"', 'Total 14 pieces', 'Kerf 1/8"', 'Length: 48"', 'Width 24"'],
    hardware: [
      '16 3/8" washers',
      '50 - 2 1/2" screws',
      '3/8 x 4 carriage bolts',
      '12" miter saw',
      '1 - 24" towel bar',
    ],
    sheet: ['48" x 24" plywood', '1 - 3/4" plywood @ 15 x 30', '48x24 plywood'],
    tiny: ['3/4" oak', '1 box'],
    'which-quantity': [
      ...[
        '3 24',
        '4 - 30',
        '24, 3',
        '24\t4',
        '2x 47',
        '4 * 30',
        '6 slats (44")',
        '5 rails 76',
        '30" legs 4',
        `6' 3`,
      ],
      ...[
        'Shelf 2 @ 30"',
        'Board 2: 30"',
        '24x2 in closet',
        '10-12"',
        '36 to 38"',
        'Shelf 36 x 12',
        '4) 30"',
      ],
    ],
    'count-or-length': ['4 legs', '8 2x4s', '2x4 30', '24 studs @ 16" oc'],
    'one-or-two': [
      ...['24,5', '24,5 x2', '24 - 1/2', '36 and 1/2 x2', '24x2.5', '24x3 1/2', '96 4/12'],
      'Top 2 3/4" x 3-1/2" x 28"',
    ],
    'feet-or-inches': ['3 2x4x8', '2x4x8 - 3', 'three 8 footers'],
    dimensions: ['36" x 24" top', '2 - 3 1/2" x 28"', '24 x 3 x 2'],
    'extra-number': [
      '24x3 30x2',
      '2 @ 30" or 32"',
      '2 @ 30" (make 2)',
      '24x3 plus 1 spare',
      `2x4 @ 8' cut to 30"`,
    ],
    multiplier: [
      '24x3 per door',
      '10 feet of 1x2',
      '2x blocking 14 1/2',
      '2 @ 30" each side',
      '30" top and bottom',
      '30" L/R',
      '30" top/bottom',
      '30" ea side',
      '30" 2 ea side',
      'dbl 2x10 header 39"',
      'triple 2x10 @ 75"',
      `1 - 2x4 @ 8' cut in half`,
    ],
    'two-sizes': ['2 - 1x2 @ 30" (ripped from 1x4)'],
    'shared-size': ['4 @ 30", 2 @ 20" 2x4'],
    'shared-quantity': ['2 @ 30" and 20"'],
  };

  test.each(
    Object.entries(lines).flatMap(([cause, texts]) => texts.map((text) => [text, cause as Cause] as const)),
  )('%j: %s', (line, cause) => {
    expect(outcome(line)).toBe(`line 1: ${MESSAGES[cause]}`);
  });
});
