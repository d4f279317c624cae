import { normalise } from '../../length/normalise';

/** `ignored` is known not to matter. `other` is not known, so it could hold the quantity. */
export type ColumnRole =
  | 'length'
  | 'size'
  | 'quantity'
  | 'thickness'
  | 'width'
  | 'material'
  | 'label'
  | 'notes'
  | 'unit'
  | 'enabled'
  | 'ignored'
  | 'other';

export type ColumnUnit = 'in' | 'ft' | 'metric';

export interface Column {
  role: ColumnRole;
  unit: ColumnUnit;
}

const LONGEST_NAME = 5;
const UNIT_NAMES = /^(?:in|inch|inches|ft|feet|foot|[mc]?m|"|')$/;
const METRIC = /\b(?:[mc]?m|(?:milli|centi)?met(?:er|re)s?)\b/;
const FEET = /\b(?:ft|feet|foot)\b|'(?! ?s\b)/;
const INCHES = /\binch|"|\bin$/;

/** Tried in order on a column's name, without its unit. */
const NAMES: [ColumnRole, RegExp][] = [
  ['other', /\bper\b/],
  [
    'ignored',
    /\b(?:cost|price|area|volume|weight|edge|bd|bf|id|sku|angles?)\b|\b(?:total|sum|linear|stock) len|length total/,
  ],
  ['size', /\bt\w* x w|\bl\w* x w|\bw\w* x l/],
  ['length', /\b(?:lengths?|len|lgth|lng)\b|^(?:l|lg|long|how long|cut to)$/],
  [
    'quantity',
    /\b(?:qty|quantity|quantities|quant|quan|qnty|count|pcs|pieces|copies|reqd|how many)\b|^(?:q|amount|amt|each|needed|required)$|^(?:no|number|num|#) (?:of|req|needed|off)/,
  ],
  ['thickness', /\b(?:thickness|thick|thk)\b|^(?:t|th|h|height|d|depth)$/],
  ['width', /\b(?:width|wide)\b|^w$/],
  ['material', /\b(?:materials?|matl|mat|species|lumber|wood|stock|profile|nominal)\b/],
  ['size', /\b(?:sizes?|dimensions?|dims?|measurements?|section)\b|^cuts?$/],
  [
    'label',
    /\b(?:label|name|parts?|description|desc|item|piece|use|purpose|designation|component|member|location|room|type)\b/,
  ],
  ['unit', /^(?:units?|uom)$/],
  ['enabled', /^(?:enabled?|include)$/],
  ['notes', /\b(?:notes?|comments?|remarks?)\b/],
];

/** The unit that a header, a cell or a note names. Inches, unless it names only another. */
export function unitIn(text: string): ColumnUnit {
  const words = normalise(text)
    .toLowerCase()
    .replace(/[^a-z"']+/g, ' ')
    .trim();
  if (METRIC.test(words)) return 'metric';
  return FEET.test(words) && !INCHES.test(words) ? 'ft' : 'in';
}

export function readColumn(cell: string): Column {
  const words =
    normalise(cell)
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .match(/[a-z]+|["'#]/g) ?? [];
  const unit = unitIn(words.join(' '));
  const name = words.filter((word) => !UNIT_NAMES.test(word)).join(' ');
  if (words.length > LONGEST_NAME || /\d/.test(cell) || / to len/.test(name)) return { role: 'other', unit };
  if (name === '' && words.length > 0) return { role: 'length', unit };
  return { role: NAMES.find(([, pattern]) => pattern.test(name))?.[0] ?? 'other', unit };
}
