import { type TermId, isTermId } from '@dalmasil/saju/terms';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useLocalized } from '../../locales';
import { Chip, Skeleton } from '../ui';
import { Definition } from './Definition';
import { useGlossary } from './useGlossary';

/** Terms that unfold their glossary entries in place, so that one sheet never covers another. */
export function TermChips({ terms }: { terms: string[] }): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const { glossary, failed, retry } = useGlossary();
  const [open, setOpen] = useState<TermId | null>(null);

  if (failed)
    return <Chip variant="outlined" icon="refresh-cw" label={t('saju.glossary.failed')} onPress={retry} />;
  if (!glossary) return <Skeleton width="60%" height={sizes.touch} />;
  return (
    <View style={styles.terms}>
      <View style={styles.chips}>
        {[...new Set(terms)].filter(isTermId).map((id) => {
          const term = localized(glossary[id].name);
          return (
            <Chip
              key={id}
              variant={id === open ? 'tinted' : 'outlined'}
              icon="help-circle"
              label={term}
              aria-label={t('saju.glossary.open', { term })}
              aria-expanded={id === open}
              onPress={() => setOpen(id === open ? null : id)}
            />
          );
        })}
      </View>
      {open && terms.includes(open) && <Definition entry={glossary[open]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
