import type { Choice } from '@/components/cells';
import { FIELD_RULES, type LengthFieldName } from '@/features/core/length/fields';
import { formatFeet, type DisplayMode } from '@/features/core/length/format';
import { FOOT, INCH, type Ticks } from '@/features/core/length/ticks';

const BOARD_FEET = [8, 10, 12, 14, 16, 20];
const STUD_INCHES = [92.625, 104.625];
const BLADES: [inches: number, note?: string][] = [[1 / 8, 'full'], [3 / 32, 'thin'], [1 / 16]];

export function presetsFor(name: LengthFieldName, mode: DisplayMode): Choice<Ticks>[] {
  const inInches = (inches: number, note?: string): Choice<Ticks> => ({
    value: inches * INCH,
    title: FIELD_RULES[name].format(inches * INCH, mode).replace('"', ''),
    note,
  });
  if (name === 'kerf') return [...BLADES.map((blade) => inInches(...blade)), { value: 0, title: 'None' }];
  return [
    ...BOARD_FEET.map((feet) => ({ value: feet * FOOT, title: formatFeet(feet * FOOT, mode) })),
    ...STUD_INCHES.map((inches) => inInches(inches, 'stud')),
  ];
}
