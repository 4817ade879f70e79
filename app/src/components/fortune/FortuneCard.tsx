import type { Fortune } from '@dalmasil/saju/types';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocalized } from '../../locales';
import { NightCard, ScoreRing, Text, useLargeText } from '../ui';
import { captionOf } from './fortuneWords';

interface FortuneCardProps {
  fortune: Fortune;
  today: string;
  children?: ReactNode;
}

export function FortuneCard({ fortune, today, children }: FortuneCardProps): ReactElement {
  const localized = useLocalized();
  const stacked = useLargeText();
  const headline = <Text variant="headline">{localized(fortune.headline)}</Text>;
  return (
    <NightCard style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.words}>
          <Text variant="caption" color="quiet">
            {captionOf(fortune, today)}
          </Text>
          {!stacked && headline}
        </View>
        <ScoreRing score={fortune.score} />
      </View>
      {stacked && headline}
      {children}
    </NightCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1, gap: 6 },
});
