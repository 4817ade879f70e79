import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProviderFacts } from '../../components/consent';
import { Card, Icon, SectionHeading, Text, TextLink } from '../../components/ui';
import { spacing } from '../../constants/theme';

const TERMS = [
  ['sent', 'send'],
  ['dropped', 'trash-2'],
  ['limits', 'shield'],
] as const;

/** What happens to the photo, which is what the user agrees to. */
export function PhotoTerms(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      <TextLink
        label={t('legal.titles.privacy')}
        onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1 },
});
