import { useScrollToTop } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Button, Text } from '../../components/ui';
import { spacing, useTheme } from '../../constants/theme';
import { useAttempt } from '../../helpers/hooks/useAttempt';
import { useStores } from '../../store/StoreProvider';
import { entriesOf, type Entry } from './entries';
import { HistoryRow } from './HistoryRow';
import { ListTrouble, NoRows } from './ListStates';
import { useDeleting } from './useDeleting';

/** How many screens of rows are drawn at once. Each row carries gesture handlers, so the default 21 is slow. */
const WINDOW_SIZE = 7;

export const HistoryList = observer(function HistoryList({ editing }: { editing: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { connectivity, history } = useStores();
  const { request, dialog } = useDeleting();
  const pulling = useAttempt();
  const paging = useAttempt();
  const listRef = useRef<FlatList<Entry>>(null);
  const openRowRef = useRef<SwipeableMethods | null>(null);
  const { online } = connectivity;
  const { list, rows } = history;
  const hasOlder = Boolean(list.sessions.value?.next);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [list]);

  const closeOtherRow = useCallback((row: SwipeableMethods | null) => {
    if (openRowRef.current !== row) openRowRef.current?.close();
    openRowRef.current = row;
  }, []);

  useEffect(() => closeOtherRow(null), [closeOtherRow, editing, online]);

  function loadOlder(): void {
    if (online && hasOlder) void paging.run(() => list.loadOlder());
  }

  function footer(): ReactElement | null {
    if (!online) {
      return (
        <Text variant="caption" color="quiet" align="center">
          {t('history.savedOnly')}
        </Text>
      );
    }
    if (!hasOlder) return null;
    if (paging.failure) return <ListTrouble message={t('history.olderFailed')} onRetry={loadOlder} />;
    return <Button variant="plain" label={t('history.older')} busy={paging.busy} onPress={loadOlder} />;
  }

  return (
    <GestureHandlerRootView>
      <FlatList
        ref={listRef}
        data={entriesOf(rows, new Date())}
        keyExtractor={({ session }) => session.id}
        renderItem={({ item }) => (
          <HistoryRow {...item} editing={editing} onSwipe={closeOtherRow} onDelete={request} />
        )}
        windowSize={WINDOW_SIZE}
        onEndReached={paging.failure ? null : loadOlder}
        onEndReachedThreshold={3}
        onScrollBeginDrag={() => closeOtherRow(null)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={pulling.busy}
            tintColor={colors.primary}
            colors={[colors.primary]}
            onRefresh={() => pulling.run(history.refresh)}
          />
        }
        ListHeaderComponent={
          online && rows.length > 0 && list.sessions.error && !list.sessions.loading ? (
            <ListTrouble message={t('history.stale')} onRetry={history.refresh} />
          ) : null
        }
        ListEmptyComponent={<NoRows />}
        ListFooterComponent={footer()}
      />
      {dialog}
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.page, paddingTop: spacing.xs },
});
