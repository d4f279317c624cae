import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { applyFix, applyFixToAll } from '@/features/core/cut-list/apply-fixes';
import type { CutList, ErrorLine } from '@/features/core/cut-list/types';

export type FixLine = (lineNo: number, kind: string, scope: 'line' | 'all') => void;

interface ListRewrites {
  /** Changes the text on the user's behalf, in a way they can undo. */
  rewrite(change: (text: string) => string): void;
  fixLine: FixLine;
  errorLineAt(lineNo: number): ErrorLine | undefined;
  undo: (() => void) | null;
}

/** The functions keep their identity, so that a keystroke does not redraw the rows that hold them. */
export function useListRewrites(text: string, list: CutList, setText: (text: string) => void): ListRewrites {
  const [history, setHistory] = useState<{ before: string; after: string }[]>([]);
  const latest = useRef({ text, list });
  useLayoutEffect(() => {
    latest.current = { text, list };
  });

  const rewrite = useCallback(
    (change: (text: string) => string) => {
      const before = latest.current.text;
      const after = change(before);
      setHistory((steps) => [...steps, { before, after }]);
      setText(after);
    },
    [setText],
  );

  const errorLineAt = useCallback(
    (lineNo: number) =>
      latest.current.list.lines.find(
        (line): line is ErrorLine => line.type === 'error' && line.lineNo === lineNo,
      ),
    [],
  );

  const fixLine = useCallback<FixLine>(
    (lineNo, kind, scope) => {
      const line = errorLineAt(lineNo);
      const fix = line?.fixes.find((offered) => offered.kind === kind);
      if (!line || !fix) return;
      rewrite((old) =>
        scope === 'all' ? applyFixToAll(old, latest.current.list, kind) : applyFix(old, line, fix),
      );
    },
    [errorLineAt, rewrite],
  );

  // Once the user has typed, undoing would take their typing with it.
  const last = history[history.length - 1];
  const undo = (): void => {
    setHistory(history.slice(0, -1));
    setText(last?.before ?? text);
  };
  return { rewrite, fixLine, errorLineAt, undo: last?.after === text ? undo : null };
}
