import { FAULT_MESSAGES } from '../length/scan-length';
import { MAX_LABEL_LENGTH, MAX_QTY } from './limits';

/** Why a line stops the run. Lines with one cause can be fixed, or skipped, together. */
export const MESSAGES = {
  ...FAULT_MESSAGES,
  'too-long': 'This piece is longer than stock. Check it, or choose a longer stock length.',
  zero: 'A length must be more than 0.',
  negative: 'A length cannot be negative. Is the dash a bullet?',
  'bad-quantity': `A quantity is a whole number from 1 to ${MAX_QTY}.`,
  'long-label': `A label holds at most ${MAX_LABEL_LENGTH} characters.`,
  metric: 'Metric lengths are not supported. Use inches or feet.',
  garbled: 'Some characters are unreadable. Copy the text again, or save its file as UTF-8.',
  'odd-digits': 'Some digits are raised or unusual. Type them plainly, as in 24 1/2.',

  note: 'No length here. Is it a note to skip, or another material for the cuts below?',
  heading: 'This looks like a heading. Is it a note, a material or a cut?',
  'numbered-note': 'Is this number a length, or part of a name?',
  'no-length': 'A quantity with no length.',
  'size-alone': 'A lumber size with no length. Is it the material of the cuts below?',
  'hash-number': 'A line that starts with # is skipped. If this is a cut, the # has to go.',
  'unit-note': 'This names a unit, but bare numbers are read as inches. Put a unit on each length.',
  sentence: 'This reads like a sentence. Is it a cut?',
  summary: 'This looks like a total or a note about the job, not a cut.',
  hardware: 'This looks like hardware or supplies, not a cut.',
  sheet: 'This looks like sheet goods. Only cuts from boards are planned.',
  tiny: 'Is this a length, or a thickness or a count of something else?',
  shopping: 'This seems to be on a list of things to buy, not the cut list.',
  'shopping-cut': 'This is outside the cut list, or among things to buy. Is it a cut?',

  'which-quantity': 'Which number is the quantity?',
  'count-or-length': 'Is this number a length or a quantity?',
  'one-or-two': 'Is this one number or two?',
  'feet-or-inches': 'Is this length in feet or inches?',
  dimensions: 'Which of these measurements is the length?',
  'extra-number': 'There is a number here that could change the cut.',
  multiplier: 'A word here could change the quantity or the length. Is it right as written?',
  'two-sizes': 'Two lumber sizes. Which is it cut from?',
  'shared-size': 'Is the lumber size for every cut on this line?',
  'shared-quantity': 'Is the quantity for every length on this line?',

  'cell-error': 'A cell holds a spreadsheet error. Fix it there and copy again, or type its value.',
  'empty-length': 'This row has no length.',
  'empty-quantity': 'This row has no quantity.',
  'unread-length': 'The length cell does not hold one length.',
  'two-lengths': 'This row has two different lengths. Which one is cut?',
  'unnamed-quantity': 'No column is headed Qty. Is a number in this row the quantity?',
  'ragged-row': 'The cells of this row do not match the header.',
  'switched-off': 'This row is switched off in its table.',
  'open-quote': 'A quoted cell does not close on this line. Put the row on one line.',
  stacked: 'This may be a quantity, from a table pasted one cell to a line. Put each row on one line.',
  'beside-table': 'This is next to a table but is not a row of it. Is it a cut?',
};

export type Cause = keyof typeof MESSAGES;
