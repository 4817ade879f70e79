import type { Facts, Session } from '@dalmasil/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, NightCard, ScoreRing, Text, Touchable, useLargeText } from '../../components/ui';
import { GOLD, radius, sizes, spacing } from '../../constants/theme';
import { useLocalized } from '../../locales';
import type { AppNavigation } from '../../navigation/types';
import { RESULT_SCREENS } from '../../navigation/useOpenSession';

const EMBLEM = 48;

function Emblem({ facts }: { facts: Facts }): ReactElement {
  if (facts.kind === 'compatibility')
    return <ScoreRing still size={EMBLEM} score={facts.compatibility.score} />;
  if (facts.kind === 'fortune') return <ScoreRing still size={EMBLEM} score={facts.fortune.score} />;
  return (
    <View style={styles.emblem}>
      <Icon
        name={({ saju: 'columns', tarot: 'layers', face: 'smile' } as const)[facts.kind]}
        color="primary"
      />
    </View>
  );
}

/** Leads from Chat back to what the conversation is about. */
export function ResultCard({ session, facts }: { session: Session; facts: Facts }): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const navigation = useNavigation<AppNavigation>();
  const oneLine = useLargeText();

  function headline(): string {
    if (facts.kind === 'saju') return localized(facts.headline);
    if (facts.kind === 'compatibility') return localized(facts.compatibility.headline);
    if (facts.kind === 'fortune') return localized(facts.fortune.headline);
    return facts.kind === 'tarot' ? facts.question : t('chat.result.faceTitle');
  }

  function open(): void {
    if (facts.kind === 'fortune') {
      const { scope, date } = facts.fortune;
      const params = {
        profileId: session.profileIds[0],
        view: scope === 'month' ? 'month' : 'date',
        month: date,
        date,
      } as const;
      return navigation.popTo('Tabs', { screen: 'Fortune', params });
    }
    const screen = RESULT_SCREENS[session.type];
    const below = navigation.getState().routes.at(-2);
    const belowId = below?.params && 'sessionId' in below.params && below.params.sessionId;
    if (below?.name === screen && belowId === session.id) navigation.goBack();
    else if (screen) navigation.navigate(screen, { sessionId: session.id });
  }

  return (
    <Touchable onPress={open} style={styles.target}>
      <NightCard style={[styles.card, oneLine && styles.low]}>
        {!oneLine && <Emblem facts={facts} />}
        <View style={styles.words}>
          {!oneLine && (
            <Text variant="heading" numberOfLines={2} style={styles.headline}>
              {headline()}
            </Text>
          )}
          <Text variant="caption" color="quiet">
            {t(`chat.result.${facts.kind}`)}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </NightCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The messages slide under its lower corners.
  target: { zIndex: 1, margin: spacing.sm, marginBottom: -radius.card },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.gap },
  low: { minHeight: sizes.touch, paddingVertical: spacing.xs },
  words: { flex: 1 },
  headline: { fontSize: 16, lineHeight: 22 },
  emblem: {
    width: EMBLEM,
    height: EMBLEM,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: GOLD,
  },
});
