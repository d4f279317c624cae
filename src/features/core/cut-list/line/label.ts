import { isFiller, type Term } from './term';

/** What follows is a label whatever it holds. */
export const LABEL_MARK = ' # ';

/** Punctuation that belongs to the word it touches, where a dash or a comma only parts it from the cut. */
const OPENING_MARKS = '<{¿¡';
const CLOSING_MARKS = '>}?!%+';

/** The text of a run of terms, with any bracket that it opens or closes. */
function textOf(source: string, first: Term, last: Term): string {
  const start = first.start - Number(OPENING_MARKS.includes(source[first.start - 1] ?? ' '));
  let end = last.end;
  while (CLOSING_MARKS.includes(source[end] ?? ' ')) end += 1;
  const text = source.slice(start, end);
  if (first === last) return text;
  const [opens, closes] = [text.indexOf('('), text.indexOf(')')];
  const opening = closes >= 0 && (opens < 0 || closes < opens) ? '(' : '';
  const closing = text.lastIndexOf('(') > text.lastIndexOf(')') ? ')' : '';
  return `${opening}${text}${closing}`;
}

/** Labels as one, with single spaces. */
export function joinLabels(labels: (string | null | undefined)[]): string | null {
  return (
    labels
      .join(' ')
      .replace(/\s\s+|[^\S ]/g, ' ')
      .trim() || null
  );
}

/** What is left of a cut's text without the `used` terms and the filler words that lead up to them. */
export function labelOf(source: string, terms: Term[], used: (Term | undefined)[]): string | null {
  const runs: string[] = [];
  let first: Term | null = null;
  let hasContent = false;
  for (let index = 0; index <= terms.length; index += 1) {
    const term = terms[index];
    if (term && !used.includes(term)) {
      // The `s` of `2x4s legs` belongs to the size.
      if (term.text !== 's') first ??= term;
      hasContent ||= term.kind === 'size' || !(isFiller(term) || term.kind === 'times');
    } else if (first) {
      const last = terms[index - 1] as Term;
      if (hasContent || (!term && last.role !== 'pieces')) runs.push(textOf(source, first, last));
      first = null;
      hasContent = false;
    }
  }
  return runs.length === 0 ? null : joinLabels(runs);
}
