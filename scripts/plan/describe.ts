import type { Cut } from '../../src/features/core/cut-list/types';
import { formatExact, formatKerf } from '../../src/features/core/length/format';
import type { Board, Plan } from '../../src/features/core/model';
import { groupBy } from '../../src/features/core/run/group-by';
import type { InputError } from '../../src/features/core/run/read-job';

const inches = (length: number): string => formatExact(length, 'fraction');
const boardCount = (count: number): string => `${count} ${count === 1 ? 'board' : 'boards'}`;

function describeCut({ lineNo, length, qty, material, label }: Cut): string {
  const parts = [`${inches(length)} x ${qty}`, material && `[${material}]`, label];
  return `  line ${lineNo}: ${parts.filter(Boolean).join(' ')}`;
}

function describeBoard({ pieces, offcut }: Board): string {
  return `${pieces.map(({ length }) => inches(length)).join(', ')} | offcut ${inches(offcut)}`;
}

function describeMaterial([material, boards]: [string | null, Board[]]): string[] {
  const rows = [...groupBy(boards, describeBoard)].map(([row, same]) => `  ${same.length} x  ${row}`);
  return ['', `${material ?? 'Stock'}: ${boardCount(boards.length)}`, ...rows];
}

export function describePlan(plan: Plan, cuts: Cut[]): string {
  return [
    `${boardCount(plan.boardsNeeded)}${plan.provedFewest ? ' (fewest possible)' : ''}`,
    `Stock length ${inches(plan.stockLength)}, kerf ${formatKerf(plan.kerf, 'fraction')}`,
    `Total stock ${inches(plan.totalStock)}, total cut ${inches(plan.totalCut)}`,
    `Kerf loss ${inches(plan.kerfLoss)}, waste ${inches(plan.waste)}, yield ${plan.yieldPct.toFixed(1)}%`,
    '',
    'Cuts as read',
    ...cuts.map(describeCut),
    ...[...groupBy(plan.boards, (board) => board.material)].flatMap(describeMaterial),
  ].join('\n');
}

export function describeError({ field, lineNo, message }: InputError): string {
  return `${lineNo === null ? field : `line ${lineNo}`}: ${message}`;
}
