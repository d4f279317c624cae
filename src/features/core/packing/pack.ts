import type { Ticks } from '../length/ticks';
import { checkLayout } from './check-layout';
import { firstFit } from './first-fit';
import { toProblem, totalSize } from './problem';
import type { Demand, Packing } from './types';

/** The boards for each material, in order. Every length is from one tick to `stock`. */
export function pack(materials: readonly (readonly Demand[])[], stock: Ticks, kerf: Ticks): Packing[] {
  return materials.map((demands) => {
    const { problem, lengths } = toProblem(demands, stock, kerf);
    const bins = firstFit(problem);
    const patterns = bins.map((bin) => ({ lengths: bin.map((kind) => lengths[kind]!), count: 1 }));
    checkLayout(patterns, demands, stock, kerf);
    return { patterns, provedFewest: bins.length === Math.ceil(totalSize(problem) / problem.capacity) };
  });
}
