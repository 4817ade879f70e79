import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { Shelf } from '../services/cache/Cache';

/** One value of the server's, shown from the cache first and then refreshed. */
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
    private readonly fetch: () => Promise<Value>,
  ) {
    makeAutoObservable<this, 'shelf' | 'turn'>(
      this,
      { value: observableRef, error: observableRef, shelf: false, turn: false },
      { autoBind: true },
    );
  }

  /** Never rejects: see `error`. */
  async load(): Promise<void> {
    const turn = ++this.turn;
    this.loading = true;
    if (this.value === undefined) {
      const cached = await this.shelf.get(this.id);
      if (turn === this.turn) runInAction(() => (this.value = cached));
    }
    try {
      const value = await this.fetch();
      if (turn === this.turn) this.set(value);
    } catch (error) {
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

  private settle(value: Value | undefined, error: unknown): void {
    this.turn++;
    this.value = value;
    this.error = error;
    this.loading = false;
  }
}
