import { COSTS } from '@dalmasil/contract';
import { TOPICS } from '@dalmasil/saju/types';
import type { TFunction } from 'i18next';
import type { StackParams } from '../../navigation/types';

/** Something that rights would open. */
export type Goal = NonNullable<StackParams['RightsStore']>;

/** One thing at each price, cheapest first. */
const LADDER = ['question', 'tarot', 'sajuDeep'] as const;

/** What the user came for. A link can put anything into a route's params. */
export function goalIn(params: StackParams['RightsStore']): Goal | undefined {
  return params && Object.keys(COSTS).includes(params.item) && params.cost > 0 ? params : undefined;
}

/** The cheapest thing that a balance doesn't cover. */
export function nextGoal(balance: number): Goal | undefined {
  return LADDER.map((item) => ({ item, cost: COSTS[item] })).find(({ cost }) => cost > balance);
}

export function goalName({ item, topic }: Goal, t: TFunction): string {
  return topic && TOPICS.includes(topic)
    ? t('rights.topicPurpose', { topic: t(`common.topics.${topic}`) })
    : t(`rights.purposes.${item}`);
}
