import { LIMITS, TELLER_IDS, type TellerId } from '@dalmasil/contract';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip, Icon, IconTile, Input, ListRow, Sheet, TellerAvatar } from '../../components/ui';
import { makeStyles } from '../../constants/theme';
import { type Kind, KINDS } from '../../store/history/filter';
import { useStores } from '../../store/StoreProvider';

interface TellerFilterProps {
  tellerId: TellerId | undefined;
  onChange: (tellerId: TellerId | undefined) => void;
}

function TellerFilter({ tellerId, onChange }: TellerFilterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const nameOf = (id: TellerId | undefined): string =>
    t(id ? `tellers.${id}.name` : 'history.filters.anyTeller');

  function choose(id: TellerId | undefined): void {
    setOpen(false);
    onChange(id);
  }

  return (
    <>
      <Chip
        variant={tellerId ? 'tinted' : 'outlined'}
        label={tellerId ? nameOf(tellerId) : t('history.filters.teller')}
        aria-label={t('history.filters.tellerNow', { teller: nameOf(tellerId) })}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('history.filters.teller')} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={t('history.filters.teller')} style={styles.tellers}>
          {[undefined, ...TELLER_IDS].map((id) => (
            <ListRow
              key={id ?? 'any'}
              role="radio"
              aria-checked={id === tellerId}
              title={nameOf(id)}
              subtitle={id && t(`tellers.${id}.specialty`)}
              left={id ? <TellerAvatar tellerId={id} size={40} /> : <IconTile name="users" size={40} />}
              right={id === tellerId ? <Icon name="check" color="primary" /> : null}
              onPress={() => choose(id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

export const Filters = observer(function Filters(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { filter, setFilter } = useStores().history;

  return (
    <View style={styles.filters}>
      {filter.text !== undefined && (
        <Input
          autoFocus
          icon="search"
          label={t('history.search.label')}
          placeholder={t('history.search.placeholder')}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={LIMITS.searchCharacters}
          value={filter.text}
          onChangeText={(text) => setFilter({ ...filter, text })}
          style={styles.search}
        />
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, styles.inset]}
      >
        <TellerFilter
          tellerId={filter.tellerId}
          onChange={(tellerId) => setFilter({ ...filter, tellerId })}
        />
        <View style={styles.rule} />
        <View role="radiogroup" aria-label={t('history.filters.type')} style={styles.chips}>
          {[undefined, ...(Object.keys(KINDS) as Kind[])].map((kind) => (
            <Chip
              key={kind ?? 'all'}
              variant="outlined"
              label={t(kind ? `common.sessionTypes.${kind}` : 'history.filters.all')}
              selected={kind === filter.kind}
              onPress={() => setFilter({ ...filter, kind })}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
});

const useStyles = makeStyles(({ colors, spacing }) => ({
  filters: { gap: spacing.xs, paddingBottom: spacing.xs },
  search: { marginHorizontal: spacing.page, backgroundColor: colors.card },
  chips: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  inset: { paddingHorizontal: spacing.page },
  rule: { width: 1, height: 20, backgroundColor: colors.border },
  tellers: { marginHorizontal: -spacing.page },
}));
