import type { Budget } from './budget';

/** Smaller figures are rounding error. */
const NOISE = 1e-9;
const LEAST_PIVOT = 1e-7;

/** One way to cut a board: `copies[i]` pieces of `kinds[i]`. */
export interface Column {
  kinds: readonly number[];
  copies: readonly number[];
}

/**
 * The revised simplex method, for the fewest boards when a way of cutting may be used a fraction of a
 * time. It works in floating point, so what it gives is advice: nothing here is taken as proof.
 */
export class Simplex {
  /** The ways of cutting in the mix, one for each kind. */
  readonly basis: Column[];
  /** How many boards are cut each way. */
  readonly uses: Float64Array;
  /** What one more piece of each kind would cost, in boards. */
  readonly prices: Float64Array;
  private readonly inverse: Float64Array[];
  /** How fast each use falls as the entering column's rises. */
  private readonly rates: Float64Array;
  private readonly nonZero: Int32Array;

  /** Starts with each kind on boards of its own, `perBoard` to a board. */
  constructor(counts: readonly number[], perBoard: readonly number[]) {
    const size = counts.length;
    this.basis = perBoard.map((copies, kind) => ({ kinds: [kind], copies: [copies] }));
    this.uses = Float64Array.from(perBoard, (copies, kind) => counts[kind]! / copies);
    this.prices = Float64Array.from(perBoard, (copies) => 1 / copies);
    this.inverse = perBoard.map((copies, kind) => new Float64Array(size).fill(1 / copies, kind, kind + 1));
    this.rates = new Float64Array(size);
    this.nonZero = new Int32Array(size);
  }

  /** Brings `column` into the mix if it is worth more than the board it takes. Returns whether it did. */
  offer(column: Column, budget: Budget): boolean {
    const gain = column.kinds.reduce(
      (worth, kind, at) => worth + column.copies[at]! * this.prices[kind]!,
      -1,
    );
    const leaving = gain > LEAST_PIVOT ? this.firstToRunOut(column, budget) : -1;
    if (leaving < 0) return false;
    this.pivot(leaving, gain, budget);
    this.basis[leaving] = column;
    return true;
  }

  private firstToRunOut({ kinds, copies }: Column, budget: Budget): number {
    const { inverse, rates, uses } = this;
    const size = uses.length;
    const entries = kinds.length;
    let leaving = -1;
    let soonest = Infinity;
    for (let place = 0; place < size; place += 1) {
      const row = inverse[place]!;
      let rate = 0;
      for (let at = 0; at < entries; at += 1) rate += copies[at]! * row[kinds[at]!]!;
      rates[place] = rate;
      // The added noise breaks a tie in favour of the larger pivot, which keeps errors small.
      if (rate > LEAST_PIVOT && uses[place]! + NOISE < soonest * rate) {
        soonest = (uses[place]! + NOISE) / rate;
        leaving = place;
      }
    }
    budget.spend(size * (2 + 1.3 * entries));
    return leaving;
  }

  /** Skips zeros in both directions: with few pieces to a board, much of the inverse is zero. */
  private pivot(leaving: number, gain: number, budget: Budget): void {
    const { inverse, rates, uses, prices, nonZero } = this;
    const size = uses.length;
    const pivotRow = inverse[leaving]!;
    const pivotRate = rates[leaving]!;
    let width = 0;
    for (let kind = 0; kind < size; kind += 1) {
      const value = pivotRow[kind]! / pivotRate;
      pivotRow[kind] = value;
      if (value < NOISE && value > -NOISE) continue;
      prices[kind]! -= gain * value;
      nonZero[width++] = kind;
    }

    const use = Math.max(0, uses[leaving]! / pivotRate);
    let height = 0;
    for (let place = 0; place < size; place += 1) {
      const rate = rates[place]!;
      if (place === leaving || (rate < NOISE && rate > -NOISE)) continue;
      const row = inverse[place]!;
      for (let at = 0; at < width; at += 1) {
        const kind = nonZero[at]!;
        row[kind]! -= rate * pivotRow[kind]!;
      }
      uses[place]! -= rate * use;
      height += 1;
    }
    uses[leaving] = use;
    budget.spend(20 + 3 * size + 1.2 * height * width);
  }
}
