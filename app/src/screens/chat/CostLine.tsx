import { COSTS, LIMITS } from '@dalmasil/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Coin, Text, useLargeText } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';
import type { RoomView } from './roomView';

/** With large text, the counter takes its room only this near the limit. */
const NEARLY_FULL = 100;

interface CostLineProps {
  teller: string;
  room: RoomView | null;
  aside: boolean;
  characters: number;
}

/** Under the input: what sending costs and who pays, and how much of the length is used. */
export const CostLine = observer(function CostLine({
  teller,
  room,
  aside,
  characters,
}: CostLineProps): ReactElement {
  const { t } = useTranslation();
  const allowance = useStores().account.user?.guestAllowance;
  const excess = characters - LIMITS.questionCharacters;
  const color = excess > 0 ? 'danger' : 'quiet';
  const showsCounter = !useLargeText() || excess > -NEARLY_FULL;

  function cost(): string {
    const count = COSTS.question;
    if (aside) return t('chat.cost.aside', { teller });
    if (room && !room.isInviter) {
      const left = Math.max(0, room.questionLimit - room.questionsUsed);
      return t('chat.cost.partner', { count, name: room.otherName, left });
    }
    if (room && room.presence !== 'alone') return t('chat.cost.inviter', { count });
    if (!allowance) return t('chat.cost.member', { count });
    return allowance.questions > 0
      ? t('chat.cost.guest', { count: allowance.questions })
      : t('chat.cost.guestDone');
  }

  return (
    <View style={styles.line}>
      {excess <= 0 && !aside && <Coin size={14} />}
      <Text aria-live="polite" variant="caption" color={color} style={styles.cost}>
        {excess > 0 ? t('chat.input.tooLong', { count: excess }) : cost()}
      </Text>
      {showsCounter && (
        <Text variant="caption" color={color}>
          {t('chat.input.counter', { used: characters, limit: LIMITS.questionCharacters })}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  cost: { flex: 1 },
});
