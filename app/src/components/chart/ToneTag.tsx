import type { Tone } from '@dalmasil/saju/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Icon, Text } from '../ui';

export const TONE_LOOKS = {
  good: { icon: 'sun', ink: 'success', ground: 'successTint' },
  mixed: { icon: 'wind', ink: 'quiet', ground: 'input' },
  hard: { icon: 'cloud', ink: 'warning', ground: 'warningTint' },
} as const;

export function ToneTag({ tone, label }: { tone: Tone; label: string }): ReactElement {
  const { icon, ink } = TONE_LOOKS[tone];
  return (
    <View style={styles.tag}>
      <Icon name={icon} size={14} color={ink} />
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
