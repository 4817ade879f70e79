import type { Tokens, User } from '@dalmasil/contract';
import type { Locale } from '@dalmasil/saju/types';
import type { WidgetContent } from './WidgetService';

export type Credentials = Omit<Tokens, 'user'>;

export interface Preferences {
  /** Null follows the phone's language. */
  language: Locale | null;
  theme: 'system' | 'light' | 'dark';
  consented: boolean;
  morningOn: boolean;
  /** When the daily notification comes: HH:mm on the phone's clock. */
  morningTime: string;
  /** From a friend's link. It waits here while the user looks around before signing up. */
  inviteCode: string;
}

interface Contents {
  credentials: Credentials;
  user: User;
  preferences: Preferences;
  widget: WidgetContent;
}

export interface TextStorage {
  getItem(key: string): string | null | Promise<string | null>;
  setItem(key: string, text: string): void | Promise<void>;
  removeItem(key: string): void | Promise<void>;
}

/** The few small values that can't be read again from the server, and so can't live in the cache. */
export class Vault {
  constructor(private readonly storage: TextStorage) {}

  async read<Key extends keyof Contents>(key: Key): Promise<Contents[Key] | null> {
    const text = await this.storage.getItem(`dalmasil.${key}`);
    try {
      return JSON.parse(text ?? 'null');
    } catch {
      return null;
    }
  }

  async write<Key extends keyof Contents>(key: Key, value: Contents[Key]): Promise<void> {
    await this.storage.setItem(`dalmasil.${key}`, JSON.stringify(value));
  }

  async erase(key: keyof Contents): Promise<void> {
    await this.storage.removeItem(`dalmasil.${key}`);
  }
}
