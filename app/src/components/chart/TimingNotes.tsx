import type { Timing } from '@dalmasil/saju/types';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../../constants/theme';
import { Text } from '../ui';
import { TONE_LOOKS, ToneTag } from './ToneTag';

/** A finding's good and hard months and years. */
export function TimingNotes({ timing }: { timing: Timing }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.notes}>
      {(['good', 'hard'] as const).map((tone) => {
        const months = timing[`${tone}Months`].map((month) =>
          dayjs(month).format(t('saju.findings.monthFormat')),
        );
        const years = timing[`${tone}Years`].map((year) => t('saju.findings.year', { year }));
        const lines = [months.join(' · '), years.join(' · ')].filter(Boolean);
        if (lines.length === 0) return null;
        return (
          <View key={tone} style={[styles.note, { backgroundColor: colors[TONE_LOOKS[tone].ground] }]}>
            <ToneTag tone={tone} label={t(`saju.findings.${tone}`)} />
            {lines.map((line) => (
              <Text key={line} variant="caption">
                {line}
              </Text>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 6 },
  note: { gap: 2, paddingHorizontal: spacing.gap, paddingVertical: spacing.sm, borderRadius: radius.field },
});
