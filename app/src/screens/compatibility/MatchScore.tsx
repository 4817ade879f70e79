import type { FactsOf } from '@dalmasil/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NightCard, ScoreRing, Text, useLargeText } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useLocalized } from '../../locales';

export function MatchScore({
  facts: { people, compatibility },
}: {
  facts: FactsOf<'compatibility'>;
}): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const stacked = useLargeText();
  return (
    <NightCard style={[styles.card, !stacked && styles.row]}>
      <ScoreRing score={compatibility.score} size={80} />
      <View style={styles.words}>
        <Text variant="caption" color="quiet">
          {t('compatibility.couple', { first: people[0].name, second: people[1].name })}
        </Text>
        <Text role="heading" aria-level={2} variant="headline">
          {localized(compatibility.headline)}
        </Text>
      </View>
    </NightCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.page },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1, gap: 2 },
});
