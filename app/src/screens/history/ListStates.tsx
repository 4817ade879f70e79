import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, ErrorState, Notice, SkeletonCard } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { errorText } from '../../helpers/errorText';
import { useStores } from '../../store/StoreProvider';

/** Why there are no rows, and what to do about it. */
export const NoRows = observer(function NoRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connectivity, history } = useStores();
  const { value, error, loading } = history.list.sessions;

  if (!value && (loading || !error)) return <SkeletonCard lines={6} />;
  if (!value && connectivity.online)
    return <ErrorState message={errorText(error)} onRetry={history.refresh} />;
  if (history.isFiltered) {
    return (
      <EmptyState
        icon="search"
        title={t('history.noMatch.title')}
        message={t('history.noMatch.message')}
        action={{ label: t('history.noMatch.action'), onPress: () => history.setFilter({}) }}
      />
    );
  }
  if (!value) return <EmptyState icon="wifi-off" {...t('history.notSaved', { returnObjects: true })} />;
  return (
    <EmptyState
      tellerId="daily"
      title={t('history.empty.title')}
      message={t('history.empty.message')}
      action={{
        label: t('history.empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
      }}
    />
  );
});

/** A failure to read more, beside rows that can still be used. */
export function ListTrouble({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.trouble}>
      <Notice tone="warning" message={message} style={styles.notice} />
      <Button compact variant="tinted" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  trouble: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  notice: { flex: 1 },
});
