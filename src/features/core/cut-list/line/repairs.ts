/** Slips of the keyboard, each with its correction. A line in doubt is offered those that make it read. */
const REPAIRS: [choice: string, slip: RegExp, correction: string][] = [
  ['Decimal comma', /(\d),(\d)/g, '$1.$2'],
  ['One length', /\b(\d+)(?:"? +- +|"? +and +|" *|\. +| +-|- +)(\d+\/\d|[¼-¾⅐-⅞])/g, '$1 $2'],
  ['One length', /\b(\d{1,3}?)([1-7]\/[248]|1[135]\/16|[1-9]\/16)\b/g, '$1 $2'],
  ['Feet and inches', /(\d ?(?:'|ft\.?|feet))[ ,-]+(\d+)(?![\d/.])"?/gi, '$1 $2"'],
  ['Quantity first', /\b(\d+)[ -](\d\/\d"? *[x×])/i, '($1) $2'],
  ['Separate cuts', /([\d"'])(?: [/+|])? (?=\(\d+\) \d|\d[\d./]{0,6}"? ?(?:[@x×]|- ) ?\d)/gi, '$1; '],
  ['Separate cuts', /([\d"'¼-¾⅐-⅞])(?: *\+ *| +)(?=\d+(?![\d/]))/g, '$1; '],
  ['List number', /^\d+[.)] +/, ''],
];

/** Each repair costs another reading of the line, so these are spared: no numbers, two bare ones, or a page of text. */
const PAST_REPAIR = /^(?:\D*$|\d+ \d+$|.{2000})/;

/** The corrected forms of normalised text. */
export function repairsOf(text: string): [choice: string, repaired: string][] {
  if (PAST_REPAIR.test(text)) return [];
  return REPAIRS.flatMap(([choice, slip, correction]): [string, string][] => {
    const repaired = text.replace(slip, correction);
    return repaired === text ? [] : [[choice, repaired]];
  });
}
