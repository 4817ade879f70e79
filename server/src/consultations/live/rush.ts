const LONGEST_WAIT_MS = 250;

/** Puts off chores while other questions are on their way to the model. */
export class Rush {
  private underWay = 0;
  private chores: (() => void)[] = [];
  private deadline?: NodeJS.Timeout;

  async hurry<Result>(work: () => Promise<Result>): Promise<Result> {
    this.underWay += 1;
    try {
      return await work();
    } finally {
      this.underWay -= 1;
      if (this.underWay === 0) setTimeout(() => this.underWay === 0 && this.catchUp());
    }
  }

  later(chore: () => void): void {
    if (this.chores.push(chore) === 1) this.deadline = setTimeout(() => this.catchUp(), LONGEST_WAIT_MS);
  }

  private catchUp(): void {
    clearTimeout(this.deadline);
    for (const chore of this.chores.splice(0)) chore();
  }
}
