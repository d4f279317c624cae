import { readTerms } from './line/signs';
import { isFigure, type Term } from './line/term';
import { tidyName, woodIn } from './materials';

/** What a heading says that the cuts below it are made of. */
export interface Stock {
  material: string;
  detail: string | null;
}

const NAMED = /^\[ *[^\s[\]][^[\]]*\]:?$/;
const STOCK_WORD = /^(?:s|from|stock|boards?|lumber|material|cuts|list|pine|fir|spf)$/;

const CUT_TITLE = /\b(?:cut(?:ting)? ?(?:list|sheet)s?|parts list)\b|^(?:cuts?|parts|pieces|lengths)\W*$/i;
const PLAIN_TITLE =
  /^(?:(?:my|the|full|final|lumber|wood) )?(?:cut\w*|parts|pieces|lengths)(?: ?(?:list|sheet))?\W*$/i;
const SHOPPING_WORD = 'shopping|materials?|supplies|supply|lumber|hardware|tools?|buy|purchase|dimensions';
const SHOPPING_TITLE = new RegExp(
  `^(?:(?:${SHOPPING_WORD}|lists?|needed|required|used|and|to|of|bill|what|wood|other)\\b\\W*){1,5}$`,
  'i',
);
const SHOPPING = new RegExp(`\\b(?:${SHOPPING_WORD})\\b`, 'i');

const PROJECT =
  /\b(?:(?:work)?bench|table|desk|book(?:case|shelf)|planter|console|vanity|shed|coop|gate|ladder|rack|sofa|swing|headboard|build|project)\W*$/i;

/** `72" Farmhouse Table` is what is being built, where `72" table top` is a piece of it. */
export const namesProject = (text: string): boolean => PROJECT.test(text);
export const isCutTitle = (text: string): boolean => CUT_TITLE.test(text);
/** `Cut list`, unlike `Casing cut list`, cannot be naming a material. */
export const isPlainTitle = (text: string): boolean => PLAIN_TITLE.test(text);
export const isShoppingTitle = (text: string): boolean => SHOPPING.test(text) && SHOPPING_TITLE.test(text);

/** The one size among these terms. */
export function onlySize(terms: Term[]): string | null {
  const sizes = new Set(terms.filter((term) => term.kind === 'size').map((size) => size.text));
  return sizes.size === 1 ? ([...sizes][0] ?? null) : null;
}

/** `[Casing]`. */
export function readNamedHeading(text: string, source: string): Stock | null {
  if (!text.startsWith('[') || !NAMED.test(text)) return null;
  const name = source.slice(1, text.lastIndexOf(']'));
  const terms = readTerms(text);
  return { material: (terms.length === 1 && onlySize(terms)) || tidyName(name), detail: null };
}

/** `2x4:`, `2x4s` or `From 1x6 stock`, but not `2x4 blocks`, which may be a cut. */
export function readSizeHeading(text: string): Stock | null {
  const terms = readTerms(text);
  const material = onlySize(terms);
  if (material === null || terms.some(isFigure)) return null;
  const detail = woodIn(text);
  const isHeading = text.endsWith(':') || detail !== null || terms.some((term) => STOCK_WORD.test(term.text));
  return isHeading ? { material, detail } : null;
}
