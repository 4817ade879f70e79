import type { TarotDraw } from '@dalmasil/contract';
import { type DrawnCard, readCard, spreadById } from '@dalmasil/tarot';
import { useTranslation } from 'react-i18next';
import { useLocalized } from '../../locales';

export interface WordedCard extends DrawnCard {
  name: string;
  direction: string;
  keywords: string;
  meaning: string;
}

export interface SpreadPlace {
  name: string;
  asks: string;
  /** Undefined until it is drawn. */
  card: WordedCard | undefined;
  /** The place and its card, for a screen reader. */
  label: string;
}

/** A spread's three places and the cards in them, in the user's language. */
export function useSpreadWords({ spreadId, cards }: TarotDraw): SpreadPlace[] {
  const { t } = useTranslation();
  const localized = useLocalized();

  function word(card: DrawnCard): WordedCard {
    const { name, keywords, meaning } = readCard(card);
    return {
      ...card,
      name: localized(name),
      direction: t(card.reversed ? 'tarot.reversed' : 'tarot.upright'),
      keywords: localized(keywords),
      meaning: localized(meaning),
    };
  }

  return spreadById(spreadId).positions.map((place, index) => {
    const drawn = cards.find(({ position }) => position === index);
    const card = drawn && word(drawn);
    const name = localized(place.name);
    const holds = card ? `${card.name}, ${card.direction}` : t('tarot.notDrawn');
    return { name, asks: localized(place.asks), card, label: `${name}: ${holds}` };
  });
}
