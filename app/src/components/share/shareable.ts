import type { FactsOf } from '@dalmasil/contract';
import type { WordedCard } from '../tarot/useSpreadWords';

export interface SharedPlace {
  name: string;
  card: WordedCard;
  picture: number;
}

/** It comes with its words and pictures, so that only the tarot screens load the deck. */
interface SharedSpread {
  kind: 'tarot';
  question: string;
  spreadName: string;
  places: SharedPlace[];
}

export type Shareable = FactsOf<'saju' | 'compatibility'> | SharedSpread | Omit<FactsOf<'fortune'>, 'chart'>;

export interface CardProps<Kind extends Shareable['kind'] = Shareable['kind']> {
  facts: Extract<Shareable, { kind: Kind }>;
  /** Whether the card shows what its owner typed: the names, or a tarot question. */
  personal: boolean;
}
