import type { FactsOf } from '@dalmasil/contract';

export type Shareable = FactsOf<'saju' | 'compatibility' | 'tarot'> | Omit<FactsOf<'fortune'>, 'chart'>;

export interface CardProps<Kind extends Shareable['kind'] = Shareable['kind']> {
  facts: Extract<Shareable, { kind: Kind }>;
  /** Whether the card shows what its owner typed: the names, or a tarot question. */
  personal: boolean;
}
