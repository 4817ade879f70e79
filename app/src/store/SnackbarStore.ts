import { makeAutoObservable, observableRef } from 'mobx';

export const SNACK_MS = 5_000;

interface Snack {
  text: string;
  action?: { label: string; onPress(): void };
}

export class SnackbarStore {
  current: Snack | null = null;

  constructor() {
    makeAutoObservable(this, { current: observableRef }, { autoBind: true });
  }

  show(text: string, action?: Snack['action']): void {
    const snack = { text, action };
    this.current = snack;
    setTimeout(() => this.current === snack && this.dismiss(), SNACK_MS);
  }

  dismiss(): void {
    this.current = null;
  }
}
