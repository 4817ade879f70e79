import { ASKS_OF_RISK } from './chartReplies';
import { MANNERS } from './manners';
import { closing, greeting, is } from './phrases';
import type { Reading } from './readPrompt';

const ORDINALS = [/첫|first/i, /두 ?번째|둘째|가운데|second|middle/i, /세 ?번째|셋째|마지막|third|last/i];

interface ToldCard {
  name: string;
  isReversed: boolean;
  told: string;
}

function cardsOf({ facts, locale }: Reading): ToldCard[] {
  return facts('Card').map((line) => {
    const [place, , name, way, keywords, meaning] = line.split(' | ');
    const told = {
      ko: `**${place}** 자리에는 **${name}** 카드가 ${way}으로 나왔어요. 키워드는 ${is(keywords)}. ${meaning}`,
      en: `**${place}: ${name}**, ${way}. It speaks of ${keywords.toLowerCase()}. ${meaning}`,
    };
    return { name, isReversed: /역|reversed/.test(way), told: told[locale] };
  });
}

export function tarotOpening(reading: Reading): string[] {
  const cards = cardsOf(reading);
  const { verdicts } = MANNERS[reading.tellerId][reading.locale];
  const verdict = [verdicts.good, verdicts.mixed, verdicts.mixed, verdicts.hard][
    cards.filter(({ isReversed }) => isReversed).length
  ];
  return [greeting(reading), verdict, ...cards.map(({ told }) => told), closing('tarot', reading)];
}

export function tarotAnswer(question: string, reading: Reading): string[] {
  const cards = cardsOf(reading);
  const card =
    cards.find(({ name }, index) => question.includes(name) || ORDINALS[index].test(question)) ??
    cards.find(({ isReversed }) => isReversed && ASKS_OF_RISK.test(question)) ??
    cards[cards.length - 1];
  const lead = {
    ko: `그 답은 ${card.name} 카드에 있어요.`,
    en: `The card that answers this is ${card.name}.`,
  };
  return [lead[reading.locale], card.told, closing('tarot', reading)];
}
