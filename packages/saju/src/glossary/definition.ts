import type { Localized } from '../types';

export interface Definition extends Localized {
  hanja: string;
}
