import { useCallback, useState } from 'react';

import { applyFix, applyFixToAll } from '@/features/core/cut-list/apply-fixes';
import type { CutList, ErrorLine } from '@/features/core/cut-list/types';
import { readList } from '@/features/core/run/read-job';
import { selectJob } from '@/features/state/app-store';
import { useActions, useAppState } from '@/features/state/hooks';

export type FixLine = (lineNo: number, kind: string, scope: 'line' | 'all') => void;

interface ListRewrites {
  /** Changes the text on the user's behalf, in a way they can undo. */
  rewrite(change: (text: string) => string): void;
  fixLine: FixLine;
  undo: (() => void) | null;
}

export const errorLineAt = ({ lines }: CutList, lineNo: number): ErrorLine | undefined =>
  lines.find((line): line is ErrorLine => line.type === 'error' && line.lineNo === lineNo);

/** Each rewrite starts from the job as it now stands, since the parse panel may be a keystroke behind. */
export function useListRewrites(jobId: string): ListRewrites {
  const { findJob, editJob } = useActions();
  const [history, setHistory] = useState<{ before: string; after: string }[]>([]);

  const rewrite = useCallback(
    (change: (text: string) => string) => {
      const before = findJob(jobId)?.list ?? '';
      const after = change(before);
      setHistory((steps) => [...steps, { before, after }]);
      editJob(jobId, { list: after });
    },
    [editJob, findJob, jobId],
  );

  const fixLine = useCallback<FixLine>(
    (lineNo, kind, scope) => {
      const job = findJob(jobId);
      const list = job && readList(job);
      const line = list && errorLineAt(list, lineNo);
      const fix = line?.fixes.find((offered) => offered.kind === kind);
      if (!list || !line || !fix) return;
      rewrite((text) => (scope === 'all' ? applyFixToAll(text, list, kind) : applyFix(text, line, fix)));
    },
    [findJob, jobId, rewrite],
  );

  // Once the user has typed, undoing would take their typing with it.
  const last = history[history.length - 1];
  const canUndo = useAppState((state) => selectJob(state, jobId)?.list === last?.after);
  function undo(): void {
    if (!last) return;
    setHistory(history.slice(0, -1));
    editJob(jobId, { list: last.before });
  }
  return { rewrite, fixLine, undo: canUndo ? undo : null };
}
