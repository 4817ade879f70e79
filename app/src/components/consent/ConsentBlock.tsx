import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Card, Checkbox, Field, ScrollTarget, Text, TextLink, type Focusable } from '../ui';
import { ConsentSheet } from './ConsentSheet';

export interface ConsentBlockProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** The user tried to go on without ticking the box. */
  error?: boolean;
  ref?: Ref<Focusable>;
}

export function ConsentBlock({ checked, onChange, error, ref = null }: ConsentBlockProps): ReactElement {
  const { t } = useTranslation();
  const [explaining, setExplaining] = useState(false);

  return (
    <ScrollTarget ref={ref}>
      <Card style={styles.card}>
        <Text variant="caption" color="quiet" style={styles.disclaimer}>
          {t('onboarding.consent.disclaimer')}
        </Text>
        <Field error={error && !checked ? t('onboarding.consent.missing') : undefined}>
          <Checkbox label={t('onboarding.consent.agree')} checked={checked} onChange={onChange} />
        </Field>
        <TextLink
          label={t('onboarding.consent.details')}
          onPress={() => setExplaining(true)}
          style={styles.link}
        />
        <ConsentSheet visible={explaining} onClose={() => setExplaining(false)} />
      </Card>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 2 },
  disclaimer: { marginBottom: spacing.gap },
  link: { alignSelf: 'flex-start', marginLeft: 30 },
});
