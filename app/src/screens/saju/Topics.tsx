import { COSTS, type Session } from '@dalmasil/contract';
import { TOPIC_NAMES } from '@dalmasil/saju/terms';
import { type Chart, POSITIONS, TOPICS, type Topic } from '@dalmasil/saju/types';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card, CostTag, IconTile, Notice, SectionHeading, Text, Touchable } from '../../components/ui';
import { sizes, spacing, useTheme } from '../../constants/theme';
import { useLocalized } from '../../locales';
import { useOpenSession } from '../../navigation/useOpenSession';
import { usePaidAction } from '../../navigation/usePaidAction';
import { useStores } from '../../store/StoreProvider';

const ART = {
  wealth: { name: 'trending-up', accent: 'amber' },
  love: { name: 'heart', accent: 'rose' },
  career: { name: 'briefcase', accent: 'blue' },
  health: { name: 'activity', accent: 'green' },
  study: { name: 'book-open', accent: 'purple' },
} as const;

/** The five in-depth topics, each at its price or, once bought, free to reopen. */
export const Topics = observer(function Topics({
  session,
  chart,
}: {
  session: Session;
  chart: Chart;
}): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const { colors } = useTheme();
  const { profiles, conversations, connectivity } = useStores();
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const { run, busy } = usePaidAction();
  const [wanted, setWanted] = useState<Topic | null>(null);
  const { tellerId, profileIds } = session;
  const profile = profiles.byId(profileIds[0]);

  if (!profile && profiles.list.value && !profiles.list.loading)
    return <Notice message={t('saju.topics.deleted')} />;

  const isEdited =
    profile &&
    POSITIONS.some(
      (position) =>
        profile.pillars[position]?.stem !== chart[position]?.stem ||
        profile.pillars[position]?.branch !== chart[position]?.branch,
    );

  async function open(topic: Topic, boughtId: string | undefined): Promise<void> {
    setWanted(topic);
    const id =
      boughtId ??
      (
        await run({ item: 'sajuDeep', topic }, () =>
          conversations.start({ type: 'sajuDeep', topic, tellerId, profileIds }),
        )
      )?.id;
    // By now the first tap of two may have opened it, or the user may have left.
    if (id && navigation.isFocused()) openSession({ id, type: 'sajuDeep', status: 'open' });
  }

  return (
    <Card>
      <SectionHeading title={t('saju.topics.title')} hint={t('saju.topics.hint')} />
      {isEdited && <Notice message={t('saju.topics.edited')} />}
      <View style={styles.topics}>
        {TOPICS.map((topic) => {
          const boughtId = profile?.readings.find((reading) => reading.topic === topic)?.sessionId;
          const offer = boughtId ? 'reopen' : 'buy';
          const state = topic === session.topic && !isEdited ? 'showing' : offer;
          const name = localized(TOPIC_NAMES[topic]);
          const isBuying = busy && topic === wanted;
          return (
            <Touchable
              key={topic}
              aria-label={t(`saju.topics.${state}`, { topic: name, count: COSTS.sajuDeep })}
              aria-busy={isBuying}
              disabled={busy || state === 'showing' || (state === 'buy' && !(connectivity.online && profile))}
              onPress={() => void open(topic, boughtId)}
              style={[styles.topic, (isBuying || state === 'showing') && styles.undimmed]}
            >
              <IconTile {...ART[topic]} size={sizes.touch} />
              <Text variant="label">{name}</Text>
              {isBuying && (
                <ActivityIndicator size={18} color={colors.primary} aria-label={t('common.loading')} />
              )}
              {!isBuying && state === 'buy' && <CostTag amount={COSTS.sajuDeep} />}
              {!isBuying && state !== 'buy' && (
                <Text variant="small" color={state === 'reopen' ? 'primary' : 'quiet'}>
                  {t(`saju.topics.states.${state}`)}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  topics: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.gap },
  topic: { flexGrow: 1, minWidth: '20%', alignItems: 'center', gap: spacing.xs },
  undimmed: { opacity: 1 },
});
