import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { Icon, IconTile, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useLargeText } from '../basics/useLargeText';
import { Touchable, type TouchableProps } from '../buttons/Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  left?: ReactNode;
  /** In place of the chevron that a row with `onPress` ends in. */
  right?: ReactNode;
  danger?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  left,
  right,
  danger,
  style,
  ...props
}: ListRowProps): ReactElement {
  const hasLargeText = useLargeText();
  const content = (
    <>
      {icon && !hasLargeText ? <IconTile name={icon} size={36} accent={danger ? 'rose' : 'purple'} /> : left}
      <View style={styles.words}>
        <Text variant="strong" color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="quiet">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right === undefined && props.onPress ? <Icon name="chevron-right" size={18} color="quiet" /> : right}
    </>
  );

  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
  },
  words: { flex: 1, gap: 1 },
});
