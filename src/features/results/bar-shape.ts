import { formatLength, type DisplayMode } from '@/features/core/length/format';
import type { Board, Plan } from '@/features/core/model';

export interface BarSize {
  width: number;
  height: number;
  fontSize: number;
}

/** A board drawn to scale, in the units of its `BarSize`. */
export interface BarShape {
  /** Where the pieces end and the offcut starts. */
  cutWidth: number;
  /** SVG paths, to be stroked. */
  kerfs: string;
  hatch: string;
  /** The pieces wide enough to carry their length. */
  labels: { x: number; width: number; text: string }[];
}

const WIDTH_OF_A_DIGIT = 0.6;
const round = (value: number): number => Math.round(value * 10) / 10;

/** Diagonals, cut to the offcut by hand: patterns and clips do not survive every capture and printer. */
function hatchPath(from: number, { width, height }: BarSize): string {
  let path = '';
  for (let foot = from - height; from < width && foot < width; foot += height / 4) {
    const start = Math.max(foot, from);
    const end = Math.min(foot + height, width);
    path += `M${round(start)} ${round(height - (start - foot))}L${round(end)} ${round(height - (end - foot))}`;
  }
  return path;
}

export function barShape(
  board: Board,
  { stockLength, kerf }: Pick<Plan, 'stockLength' | 'kerf'>,
  size: BarSize,
  mode: DisplayMode,
): BarShape {
  const scale = size.width / stockLength;
  const labels: BarShape['labels'] = [];
  let kerfs = '';
  let position = 0;
  for (const { length } of board.pieces) {
    const text = formatLength(length, mode);
    const width = length * scale;
    if (text.length * size.fontSize * WIDTH_OF_A_DIGIT <= width)
      labels.push({ x: position * scale, width, text });
    position += length + kerf;
    if (position - kerf < stockLength) kerfs += `M${round((position - kerf / 2) * scale)} 0v${size.height}`;
  }
  const cutWidth = Math.min(position, stockLength) * scale;
  return { cutWidth, kerfs, hatch: hatchPath(cutWidth, size), labels };
}
