import { makeAutoObservable, observableRef, observableStruct, runInAction } from 'mobx';
import type { Shelf } from '../services/cache/Cache';

/** One value of the server's, shown from the cache until the server answers. */
export class Resource<Value> {
  value: Value | undefined = undefined;
  /** Why the last load failed. There may still be a cached value to show. */
  error: unknown = null;
  loading = false;
  /** Rises with each change, so that a slow answer never replaces a newer one. */
  private turn = 0;

  constructor(
    private readonly shelf: Shelf<Value>,
    private readonly id: string,
    /** `held` gives the value that the answer will replace, once the cache has been read. */
    private readonly fetch: (held: Promise<Value | undefined>) => Promise<Value>,
  ) {
    makeAutoObservable<this, 'shelf' | 'turn'>(
      this,
      // Most answers equal what is held, and those must redraw nothing.
      { value: observableStruct, error: observableRef, shelf: false, turn: false },
      { autoBind: true },
    );
  }

  /** Never rejects: see `error`. */
  async load(): Promise<void> {
    const turn = ++this.turn;
    this.loading = true;
    const held = this.recall(turn);
    try {
      const value = await this.fetch(held);
      if (turn === this.turn) this.set(value);
    } catch (error) {
      await held;
      if (turn === this.turn) this.settle(this.value, error);
    }
  }

  set(value: Value): void {
    this.settle(value, null);
    void this.shelf.set(this.id, value);
  }

  reset(): void {
    this.settle(undefined, null);
  }

  private async recall(turn: number): Promise<Value | undefined> {
    if (this.value === undefined) {
      const cached = await this.shelf.get(this.id);
      if (turn === this.turn) runInAction(() => (this.value = cached));
    }
    return this.value;
  }

  private settle(value: Value | undefined, error: unknown): void {
    this.turn++;
    this.value = value;
    this.error = error;
    this.loading = false;
  }
}
