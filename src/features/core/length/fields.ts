import { formatExact, formatKerf, type DisplayMode } from './format';
import { normalise } from './normalise';
import { FAULT_MESSAGES, scanLength, type Unit } from './scan-length';
import { INCH, type Ticks } from './ticks';

export type LengthFieldName = 'stock' | 'kerf';
export type FieldReading<Value> = { value: Value; error: null } | { value: null; error: string };

interface FieldRules {
  title: string;
  min: Ticks;
  max: Ticks;
  range: string;
  examples: string;
  units: (Unit | null)[];
  unitsInWords: string;
  format: (length: Ticks, mode: DisplayMode) => string;
}

export const FIELD_RULES: Record<LengthFieldName, FieldRules> = {
  stock: {
    title: 'Stock length',
    min: INCH,
    max: 1200 * INCH,
    range: '1 to 1,200"',
    examples: `96, 92 5/8 or 8'`,
    units: [null, 'in', 'ft'],
    unitsInWords: 'inches or feet',
    format: formatExact,
  },
  kerf: {
    title: 'Kerf',
    min: 0,
    max: INCH,
    range: '0 to 1"',
    examples: '1/8, .098 or 2.4 mm',
    units: [null, 'in', 'mm'],
    unitsInWords: 'inches or mm',
    format: formatKerf,
  },
};

/** 1,000 to 1,200 is in range both as thousands and with a decimal comma. */
const THOUSANDS = /^1,(?:[01]\d\d|200)(?!\d)/;

export const refuse = (error: string): FieldReading<never> => ({ value: null, error });

export function readLengthField(name: LengthFieldName, typed: string): FieldReading<Ticks> {
  const { title, min, max, range, examples, units, unitsInWords } = FIELD_RULES[name];
  const plain = normalise(typed).trim();
  if (plain === '') return refuse(`Enter the ${title.toLowerCase()}, ${range}.`);
  if (plain.startsWith('-')) return refuse(`${title} cannot be negative. Enter ${range}.`);
  if (name === 'stock' && THOUSANDS.test(plain)) {
    return refuse(`That comma could mark thousands or decimals. Enter ${range} without it.`);
  }

  const text = plain.replace(/(^|\d),(?=\d)/, '$1.').replace(/^(\d+)\.(?= *(?:$|["'a-z]))/i, '$1');
  const length = scanLength(text, 0);
  if (length?.end !== text.length) return refuse(`Not a length. Enter ${range}, such as ${examples}.`);
  if (length.fault) return refuse(`${FAULT_MESSAGES[length.fault]} Enter ${range}.`);
  if (!units.includes(length.unit)) return refuse(`${title} is in ${unitsInWords}, ${range}.`);
  if (length.ticks < min) return refuse(`Too short. ${title} is ${range}.`);
  if (!(length.ticks <= max))
    return refuse(`Too ${name === 'kerf' ? 'wide' : 'long'}. ${title} is ${range}.`);
  return { value: length.ticks, error: null };
}
