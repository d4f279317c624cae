import { firstFitting, type Bin, type Problem } from './problem';

/**
 * First-fit decreasing. Filling one board at a time with the longest piece that fits gives the
 * same boards in the same order as offering each piece to every open board, in far less time.
 */
export function firstFit({ sizes, counts, capacity }: Problem): Bin[] {
  const left = [...counts];
  const skipTo = sizes.map((_, kind) => kind + 1);
  const firstLeft = (from: number): number => {
    let kind = from;
    while (left[kind] === 0) kind = skipTo[kind]!;
    if (kind > from) skipTo[from] = kind;
    return kind;
  };

  const bins: Bin[] = [];
  while (firstLeft(0) < sizes.length) {
    const bin: number[] = [];
    let room = capacity;
    for (let kind = firstLeft(0); kind < sizes.length; kind = firstLeft(firstFitting(sizes, room))) {
      const copies = Math.min(left[kind]!, Math.floor(room / sizes[kind]!));
      for (let copy = 0; copy < copies; copy += 1) bin.push(kind);
      left[kind]! -= copies;
      room -= copies * sizes[kind]!;
    }
    bins.push(bin);
  }
  return bins;
}
