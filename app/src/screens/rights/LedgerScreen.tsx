import type { LedgerEntry } from '@dalmasil/contract';
import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  Notice,
  Screen,
  SkeletonCard,
  Text,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { errorText } from '../../helpers/errorText';
import { useOneAtATime } from '../../helpers/hooks/useOneAtATime';
import type { ScreenProps } from '../../navigation/types';
import { useStores } from '../../store/StoreProvider';
import { BalanceCard } from './BalanceCard';
import { LedgerRow } from './LedgerRow';

function byDay(entries: LedgerEntry[]): LedgerEntry[][] {
  const days: LedgerEntry[][] = [];
  for (const entry of entries) {
    const last = days[days.length - 1];
    if (last && dayjs(entry.createdAt).isSame(last[0].createdAt, 'day')) last.push(entry);
    else days.push([entry]);
  }
  return days;
}

function Day({ entries }: { entries: LedgerEntry[] }): ReactElement {
  const { t } = useTranslation();
  const day = dayjs(entries[0].createdAt);
  return (
    <View>
      <Text role="heading" aria-level={2} variant="caption" color="quiet" style={styles.date}>
        {day.isSame(dayjs(), 'day') ? t('rights.ledger.today') : day.format('LL')}
      </Text>
      <Card flush>
        {entries.map((entry) => (
          <LedgerRow key={entry.id} entry={entry} />
        ))}
      </Card>
    </View>
  );
}

export const LedgerScreen = observer(function LedgerScreen({
  navigation,
}: ScreenProps<'Ledger'>): ReactElement {
  const { t } = useTranslation();
  const { account, connectivity, ledger, snackbar } = useStores();
  const { value: page, error, load } = ledger.entries;
  const { online } = connectivity;
  const { run, busy } = useOneAtATime();

  useEffect(() => void account.refresh(), [account]);
  useEffect(() => void load(), [load, online, account.rights]);

  async function showMore(): Promise<void> {
    if (!online) return;
    await run(() => ledger.loadOlder()).catch((failure: unknown) => snackbar.show(errorText(failure)));
  }

  function placeholder(): ReactElement {
    if (!page)
      return error ? <ErrorState message={errorText(error)} onRetry={load} /> : <SkeletonCard lines={5} />;
    return (
      <EmptyState
        tellerId="daily"
        title={t('rights.ledger.empty.title')}
        message={t('rights.ledger.empty.message')}
        action={{
          label: t('rights.ledger.empty.action'),
          onPress: () => navigation.popTo('RightsStore', undefined, { merge: true }),
        }}
      />
    );
  }

  return (
    <Screen title={t('rights.ledger.title')} scroll={false}>
      <FlatList
        tabIndex={0}
        data={byDay(page?.items ?? [])}
        keyExtractor={([first]) => first.id}
        renderItem={({ item }) => <Day entries={item} />}
        contentContainerStyle={styles.list}
        onEndReached={showMore}
        ListHeaderComponent={
          <View style={styles.head}>
            <BalanceCard />
            {page && online && error ? <Notice tone="warning" message={errorText(error)} /> : null}
          </View>
        }
        ListEmptyComponent={placeholder()}
        ListFooterComponent={
          page?.next ? (
            <Button
              variant="plain"
              label={t('rights.ledger.more')}
              busy={busy}
              disabled={!online}
              onPress={showMore}
            />
          ) : null
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.gap, padding: spacing.page, paddingTop: spacing.xs },
  head: { gap: spacing.gap },
  date: { padding: spacing.xs, paddingBottom: spacing.sm },
});
