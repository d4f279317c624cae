/**
 * Counts work instead of time, so that a list gets the same layout on every phone. A step is about
 * one turn of a plain loop over an array: each piece of the search charges what it was measured to cost.
 */
export class Budget {
  constructor(public left: number) {}

  spend(steps: number): void {
    this.left -= steps;
  }

  /** Runs `work` on no more than `steps` of what is left. What it does not use is kept. */
  lend<Result>(steps: number, work: (loan: Budget) => Result): Result {
    const lent = Math.min(Math.floor(steps), this.left);
    const loan = new Budget(lent);
    const result = work(loan);
    this.spend(lent - loan.left);
    return result;
  }
}
