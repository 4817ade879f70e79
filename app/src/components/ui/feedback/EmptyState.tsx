import type { TellerId } from '@dalmasil/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { IconTile, type IconName } from '../basics/Icon';
import { TellerAvatar } from '../basics/TellerAvatar';
import { Button, type ButtonProps } from '../buttons/Button';
import { Statement } from './Statement';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** A teller's face in place of the icon. */
  tellerId?: TellerId;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon = 'moon',
  tellerId,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {tellerId ? <TellerAvatar tellerId={tellerId} size={88} /> : <IconTile name={icon} size={64} />}
      <Statement title={title} message={message} />
      {action && <Button variant="tinted" compact {...action} />}
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.page,
    padding: spacing.xl,
  },
});
