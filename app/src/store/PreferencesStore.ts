import type { Locale } from '@dalmasil/saju/types';
import { makeAutoObservable, runInAction } from 'mobx';
import type { Preferences, Vault } from '../services/Vault';

export class PreferencesStore {
  private chosen: Preferences = {
    language: null,
    theme: 'system',
    consented: false,
    morningOn: false,
    morningTime: '08:00',
    inviteCode: '',
  };

  constructor(
    private readonly vault: Vault,
    private deviceLocale: Locale,
  ) {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  get locale(): Locale {
    return this.chosen.language ?? this.deviceLocale;
  }

  get theme(): Preferences['theme'] {
    return this.chosen.theme;
  }

  get consented(): boolean {
    return this.chosen.consented;
  }

  get morningOn(): boolean {
    return this.chosen.morningOn;
  }

  get morningTime(): string {
    return this.chosen.morningTime;
  }

  get inviteCode(): string {
    return this.chosen.inviteCode;
  }

  async restore(): Promise<void> {
    const stored = await this.vault.read('preferences');
    runInAction(() => Object.assign(this.chosen, stored));
  }

  setDeviceLocale(locale: Locale): void {
    this.deviceLocale = locale;
  }

  update(change: Partial<Preferences>): void {
    void this.vault.write('preferences', Object.assign(this.chosen, change));
  }
}
