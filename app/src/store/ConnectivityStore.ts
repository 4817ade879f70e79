import { routes } from '@dalmasil/contract';
import { makeAutoObservable, reaction, runInAction } from 'mobx';
import type { ApiClient } from '../services/api/ApiClient';
import type { NetworkMonitor } from '../services/NetworkMonitor';

const RECHECK_MS = 3_000;

export class ConnectivityStore {
  /** False when the phone has no network, and when the API can't be reached over it. */
  online = true;
  foreground = true;
  private turn = 0;

  constructor(
    private readonly api: ApiClient,
    network: NetworkMonitor,
  ) {
    makeAutoObservable<this, 'turn'>(this, { turn: false }, { autoBind: true });
    network.onForeground((foreground) => runInAction(() => (this.foreground = foreground)));
    reaction(() => this.foreground, this.check);
    // Android mixes its own verdict on the internet into what the monitor reports, so ask the API itself.
    network.onChange(this.check);
  }

  /** Online and in front of the user. */
  get active(): boolean {
    return this.online && this.foreground;
  }

  /** Finds out whether the API answers, and keeps asking for as long as it doesn't. */
  async check(): Promise<void> {
    const turn = ++this.turn;
    if (!this.foreground) return;
    const health = await this.api.call(routes.health).catch(() => null);
    if (turn !== this.turn) return;
    runInAction(() => (this.online = health?.status === 'ok'));
    if (!this.online) setTimeout(() => turn === this.turn && this.check(), RECHECK_MS);
  }
}
