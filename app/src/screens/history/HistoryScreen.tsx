import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Screen } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useBackButton } from '../../helpers/hooks/useBackButton';
import { useStores } from '../../store/StoreProvider';
import { Filters } from './Filters';
import { HistoryList } from './HistoryList';

export const HistoryScreen = observer(function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { connectivity, history } = useStores();
  const [editing, setEditing] = useState(false);
  const { filter } = history;
  const searching = filter.text !== undefined;
  const toggleSearch = (): void => history.setFilter({ ...filter, text: searching ? undefined : '' });

  useBackButton(searching ? toggleSearch : undefined);
  useBackButton(editing ? () => setEditing(false) : undefined);

  useFocusEffect(
    useCallback(() => {
      void history.refresh();
      return () => setEditing(false);
    }, [history]),
  );

  return (
    <Screen
      tab
      scroll={false}
      title={t('common.tabs.history')}
      right={
        <>
          {(editing || history.rows.length > 0) && (
            <Button
              compact
              variant="plain"
              label={t(editing ? 'history.done' : 'history.edit')}
              disabled={!editing && !connectivity.online}
              onPress={() => setEditing(!editing)}
            />
          )}
          <IconButton
            icon={searching ? 'x' : 'search'}
            label={t(searching ? 'history.search.close' : 'history.search.open')}
            onPress={toggleSearch}
            style={styles.search}
          />
        </>
      }
    >
      <Filters />
      <HistoryList editing={editing} />
    </Screen>
  );
});

const styles = StyleSheet.create({ search: { marginRight: -spacing.sm } });
