import type { CutList, ErrorLine, Fix } from './types';

/** `edits` are in the text's order. Everything between their lines is kept, line ends included. */
function rewrite(text: string, edits: [ErrorLine, Fix][]): string {
  const parts: string[] = [];
  let position = 0;
  for (const [line, fix] of edits) {
    parts.push(text.slice(position, line.start), fix.replacement);
    position = line.start + line.raw.length;
  }
  return parts.join('') + text.slice(position);
}

export function applyFix(text: string, line: ErrorLine, fix: Fix): string {
  return rewrite(text, [[line, fix]]);
}

/** Applies the fix of this kind on every error line that offers one. */
export function applyFixToAll(text: string, list: CutList, kind: string): string {
  const edits = list.lines.flatMap((line): [ErrorLine, Fix][] => {
    if (line.type !== 'error') return [];
    const fix = line.fixes.find((offered) => offered.kind === kind);
    return fix ? [[line, fix]] : [];
  });
  return rewrite(text, edits);
}
