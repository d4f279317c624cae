/** 2000 as 2,000. */
export const withCommas = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const countOf = (count: number, noun: string): string =>
  `${withCommas(count)} ${noun}${count === 1 ? '' : 's'}`;

export const formatPercent = (percent: number): string => `${percent.toFixed(1)}%`;
