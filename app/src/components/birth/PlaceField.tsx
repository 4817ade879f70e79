import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { makeStyles } from '../../constants/theme';
import { useLocalized } from '../../locales';
import { Field, Icon, Input, ListRow, Notice, Sheet } from '../ui';
import { refusalOf } from './birthProblems';
import { placeName } from './birthWords';
import { findPlaces } from './places';
import type { BirthFieldProps } from './useBirthForm';

function PlaceSearch({ onPick }: { onPick: (timeZone: string, longitude?: number) => void }): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const typedZone = query.trim().replace(/\s+/g, '_');

  return (
    <>
      <Input
        icon="search"
        label={t('profile.options.search')}
        placeholder={t('profile.options.search')}
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={findPlaces(query)}
        keyExtractor={({ city }) => city.en}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item }) => (
          <ListRow
            title={localized(item.city)}
            subtitle={`${localized(item.country)} · ${item.timeZone}`}
            onPress={() => onPick(item.timeZone, item.longitude)}
          />
        )}
        ListHeaderComponent={
          typedZone ? null : <ListRow title={t('profile.options.korea')} onPress={() => onPick('')} />
        }
        ListEmptyComponent={
          refusalOf({ timeZone: typedZone }) ? (
            <Notice message={t('profile.options.noPlace')} style={styles.notice} />
          ) : (
            <ListRow
              title={typedZone}
              subtitle={t('profile.options.useZone')}
              onPress={() => onPick(typedZone)}
            />
          )
        }
      />
    </>
  );
}

export function PlaceField({ form, values }: BirthFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searching, setSearching] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'timeZone' });

  const name = placeName(values) || t('profile.options.korea');

  function pick(timeZone: string, longitude?: number): void {
    field.onChange(timeZone);
    form.setValue('longitude', String(longitude ?? ''), { shouldDirty: true });
    setSearching(false);
  }

  return (
    <Field
      label={t('profile.options.place')}
      hint={t('profile.options.placeHint')}
      error={fieldState.error?.message}
    >
      <ListRow
        title={name}
        aria-label={`${t('profile.options.place')}, ${name}`}
        left={<Icon name="map-pin" size={18} color="quiet" />}
        onPress={() => setSearching(true)}
        style={styles.chosen}
      />
      <Sheet
        visible={searching}
        title={t('profile.options.place')}
        scroll={false}
        onClose={() => setSearching(false)}
      >
        <PlaceSearch onPick={pick} />
      </Sheet>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, sizes }) => ({
  chosen: { minHeight: sizes.field, borderRadius: radius.field, backgroundColor: colors.input },
  list: { height: 420, marginHorizontal: -spacing.page },
  notice: { marginHorizontal: spacing.page },
}));
