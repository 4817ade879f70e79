import { COSTS, LIMITS } from '@dalmasil/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Seats } from '../../components/room/Seats';
import { Card, ListRow, NightCard, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';

/** What an inviter should know before paying for a room. */
export function RoomTerms({ inviter }: { inviter: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <NightCard style={styles.hero}>
        <Seats inviter={inviter} vacancy={t('room.emptySeat')} />
        <Text role="heading" aria-level={2} variant="headline" align="center">
          {t('compatibility.together.title')}
        </Text>
      </NightCard>
      <Card flush>
        <ListRow
          icon="link"
          title={t('compatibility.together.link.title')}
          subtitle={t('compatibility.together.link.detail', { hours: LIMITS.inviteHours })}
        />
        <ListRow
          icon="gift"
          title={t('compatibility.together.payer.title')}
          subtitle={t('compatibility.together.payer.detail', {
            room: COSTS.compatRoom,
            question: COSTS.question,
          })}
        />
        <ListRow icon="eye" title={t('room.chartShared.title')} subtitle={t('room.chartShared.detail')} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.gap },
});
