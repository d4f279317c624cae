import type { Ticks } from '../length/ticks';

export interface Demand {
  length: Ticks;
  qty: number;
}

/** `count` boards cut the same way, longest cut first. */
export interface Pattern {
  lengths: Ticks[];
  count: number;
}

export interface Packing {
  /** In the order they are shown and cut. */
  patterns: Pattern[];
  provedFewest: boolean;
}
