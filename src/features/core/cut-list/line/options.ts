import type { Cause } from '../causes';
import { woodIn } from '../materials';
import type { Draft, Option } from '../reading';
import { WIDEST_BOARD, widthName } from '../sizes';
import { labelOf } from './label';
import type { Parts } from './parts';
import { inches, isBare, type Figure } from './term';
import { OTHER_SIDES } from './vocabulary';

/** More buttons than this would be a form to fill in. */
const MOST_RIVALS = 2;
/** Words that suggest a left and a right, or a pair. */
const DOUBLING = new RegExp(
  `\\b(?:per|each|ea|pairs?|both|twice|doubled?|dbl|${OTHER_SIDES.join('|')})\\b`,
  'i',
);

/** The cut that results from taking these figures as its length and its quantity. */
export function draftOf(
  source: string,
  parts: Parts,
  length: Figure,
  count?: Figure,
  size = parts.sizes[0],
): Draft {
  const label = labelOf(source, parts.terms, [length, count, size]);
  const qty = count ? inches(count) : 1;
  return {
    length: length.value.ticks,
    qty,
    material: size?.text ?? null,
    detail: size ? woodIn(label) : null,
    label,
  };
}

const option = (choice: string, draft: Draft): Option => ({ choice, drafts: [draft] });

const isUsable = ({ value }: Figure): boolean => !value.fault && ['in', 'ft'].includes(value.unit ?? 'in');

/** `4 - 3 1/2" x 28"`: the longer is the length, and the shorter is the width of the board. */
function widthByLength(source: string, parts: Parts): Option[] {
  const sides = parts.figures.filter((figure) => figure !== parts.count);
  const [width, length] = sides.sort((a, b) => inches(a) - inches(b));
  if (!width || !length || sides.length > 2 || inches(width) > WIDEST_BOARD || !sides.every(isUsable))
    return [];
  const size = parts.sizes[0] ?? { ...width, text: widthName(inches(width)) };
  const terms = parts.terms.map((term) => (term.start === size.start ? size : term));
  return [option('Longer side', draftOf(source, { ...parts, terms }, length, parts.count, size))];
}

/** A unit in words may be the start of a label, as in `24x2 in closet`. */
const mayBeCount = (figure: Figure): boolean => isBare(figure) || /^\d+ [a-z]/.test(figure.text);

/** The pairs of figures that could be the length and the quantity. */
function pairsOf(length: Figure, count: Figure | undefined, rivals: Figure[]): [Figure, Figure][] {
  if (!count || rivals.length === 0) {
    return (count ? [count] : rivals).flatMap((other): [Figure, Figure][] => [
      [length, other],
      [other, length],
    ]);
  }
  const counts = rivals.filter((rival) => rival.kind === 'count' || rival.start < length.start);
  return [count, ...counts].map((other) => [length, other]);
}

/** Each way to take two of the figures as the length and the quantity, the likelier first. */
function pairings(source: string, parts: Parts, length: Figure): Option[] {
  const { figures, count } = parts;
  const rivals = figures.filter((figure) => figure !== length && figure !== count).slice(0, MOST_RIVALS);
  const paired = pairsOf(length, count, rivals)
    .filter(([long, many]) => isUsable(long) && long.kind !== 'spelled' && mayBeCount(many))
    .sort(
      ([a, aCount], [b, bCount]) => Number(inches(a) < inches(aCount)) - Number(inches(b) < inches(bCount)),
    )
    .map(([long, many]) => {
      const draft = draftOf(source, parts, long, many);
      if (!isBare(many)) draft.qty = parseInt(many.text, 10);
      return option(many.start < long.start ? 'Quantity first' : 'Quantity later', draft);
    });
  // In `Bed 2: 120`, the first number may be part of the name.
  const isNamed = !count && isBare(length) && parts.lead?.kind === 'word';
  const mayBeLength = (rival: Figure): boolean =>
    isNamed || (count ? !isBare(rival) || inches(rival) > inches(length) : !isBare(rival) && !isBare(length));
  const otherLengths = rivals
    .filter((rival) => isUsable(rival) && mayBeLength(rival))
    .sort((a, b) => inches(b) - inches(a))
    .map((rival) =>
      option(
        rival.start < length.start ? 'Earlier length' : 'Later length',
        draftOf(source, parts, rival, count),
      ),
    );
  return [...paired, ...otherLengths];
}

/** The readings to offer for a cut in doubt. */
export function optionsFor(cause: Cause, source: string, parts: Parts, length: Figure): Option[] {
  if (!isUsable(length) || cause === 'metric') return [];
  const draft = draftOf(source, parts, length, parts.count);
  const isProduct =
    parts.terms.some((term) => term.kind === 'times') && parts.figures.length > (parts.count ? 2 : 1);
  switch (cause) {
    case 'feet-or-inches':
      return [option('Inches', draft), option('Feet', { ...draft, length: 12 * draft.length })];
    case 'two-sizes':
      return ['First size', 'Second size'].map((choice, index) =>
        option(choice, draftOf(source, parts, length, parts.count, parts.sizes[index])),
      );
    case 'multiplier':
      return DOUBLING.test(source)
        ? [option('Cut as written', draft), option('Twice as many', { ...draft, qty: 2 * draft.qty })]
        : [option('Cut as written', draft)];
    case 'dimensions':
      return widthByLength(source, parts);
    case 'one-or-two':
    case 'which-quantity':
    case 'extra-number': {
      // With no word before it, the other number cannot be part of a label.
      const secondStart = parts.figures[1]?.start ?? 0;
      const hasName = parts.terms.some((term) => term.kind === 'word' && term.start < secondStart);
      const isTwoNumbers =
        !hasName && cause !== 'extra-number' && !parts.figures[1]?.inBrackets && secondStart > 0;
      const single = parts.count || isTwoNumbers ? [] : [option('One piece', draft)];
      return [...pairings(source, parts, length), ...single];
    }
    case 'count-or-length': {
      const single = option('One piece', { ...draft, qty: 1 });
      return parts.count ? [option('Quantity first', draft), single] : [single];
    }
    default:
      return isProduct ? widthByLength(source, parts) : [option('Cut as written', draft)];
  }
}
