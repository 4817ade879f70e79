import { makeAutoObservable, runInAction } from 'mobx';
import type { Shelf } from '../../services/cache/Cache';
import { SNACK_MS } from '../SnackbarStore';

/** Deletions that the server hasn't been told of, because they can still be undone. They outlive the app. */
export class Deletions {
  private readonly ids = new Set<string>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly shelf: Shelf<true>,
    private readonly carryOut: (id: string) => Promise<void>,
  ) {
    makeAutoObservable<this, 'shelf' | 'timers'>(
      this,
      { shelf: false, timers: false, has: false },
      { autoBind: true },
    );
  }

  has(id: string): boolean {
    return this.ids.has(id);
  }

  /** Hides a session at once, and deletes it when the offer to undo has gone. */
  schedule(id: string, onFailure: () => void): void {
    if (this.has(id)) return;
    const finish = (): void =>
      void this.carryOut(id)
        .catch(onFailure)
        .finally(() => this.release(id));
    this.ids.add(id);
    this.timers.set(id, setTimeout(finish, SNACK_MS));
    void this.shelf.set(id, true);
  }

  /** Stops hiding a session, which undoes its deletion if that is still to come. */
  release(id: string): void {
    clearTimeout(this.timers.get(id));
    this.timers.delete(id);
    this.ids.delete(id);
    void this.shelf.remove(id);
  }

  /** Finishes those that the app was closed on. One that fails stays hidden, for the next try. */
  async resume(): Promise<void> {
    const undoable = new Set(this.timers.keys());
    const left = (await this.shelf.ids()).filter((id) => !undoable.has(id));
    runInAction(() => left.forEach((id) => this.ids.add(id)));
    await Promise.allSettled(left.map((id) => this.carryOut(id).then(() => this.release(id))));
  }

  /** Ends the wait for an undo. */
  async hurry(): Promise<void> {
    this.stopTimers();
    await this.resume();
  }

  /** The shelf is left to the cache, which keeps it for a guest who has merged. */
  reset(): void {
    this.stopTimers();
    this.ids.clear();
  }

  private stopTimers(): void {
    for (const timer of this.timers.values()) clearTimeout(timer);
    this.timers.clear();
  }
}
