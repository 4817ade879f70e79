import type { FactsOf } from '@dalmasil/contract';
import { spreadById } from '@dalmasil/tarot';
import type { ReactElement } from 'react';
import { CARD_FACES } from '../../../assets/tarot/faces';
import { ShareButton } from '../../components/share/ShareButton';
import { useSpreadWords } from '../../components/tarot/useSpreadWords';
import { useLocalized } from '../../locales';

export function ShareSpreadButton({ facts }: { facts: FactsOf<'tarot'> }): ReactElement {
  const localized = useLocalized();
  const spreadName = localized(spreadById(facts.spreadId).name);
  const places = useSpreadWords(facts).flatMap(({ name, card }) =>
    card ? { name, card, picture: CARD_FACES[card.cardId] } : [],
  );
  return <ShareButton facts={{ kind: 'tarot', question: facts.question, spreadName, places }} />;
}
