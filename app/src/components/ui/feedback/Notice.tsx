import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, useTheme } from '../../../constants/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { ink: 'primary', ground: 'tint', icon: 'info' },
  success: { ink: 'success', ground: 'successTint', icon: 'check-circle' },
  warning: { ink: 'warning', ground: 'warningTint', icon: 'alert-triangle' },
  danger: { ink: 'danger', ground: 'dangerTint', icon: 'alert-circle' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A line of explanation or trouble that stays in the page. All but `info` are read out at once. */
export function Notice({ message, tone = 'info', icon, style }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const look = TONES[tone];
  const urgent = tone !== 'info';
  useAnnouncement(urgent ? message : undefined);

  return (
    <View
      role={urgent ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[look.ground] }, style]}
    >
      <Icon name={icon ?? look.icon} size={16} color={look.ink} />
      <Text variant="caption" color={look.ink} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.gap,
    borderRadius: radius.field,
  },
  message: { flex: 1 },
});
