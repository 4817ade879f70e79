import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProviderFacts } from '../../components/consent';
import { Card, Icon, SectionHeading, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';

const TERMS = [
  ['sent', 'send'],
  ['dropped', 'trash-2'],
  ['limits', 'shield'],
] as const;

/** What happens to the photo, which is what the user agrees to. */
export function PhotoTerms(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeading title={t('face.terms.title')} />
      {TERMS.map(([term, icon]) => (
        <View key={term} style={styles.term}>
          <Icon name={icon} size={18} color="primary" />
          <Text variant="caption" style={styles.words}>
            {t(`face.terms.${term}`)}
          </Text>
        </View>
      ))}
      <ProviderFacts />
    </Card>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1 },
});
