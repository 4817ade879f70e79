import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../constants/theme';
import { errorText } from '../../helpers/errorText';
import { useStores } from '../../store/StoreProvider';
import { Fact, Notice, Skeleton, Text, TextLink } from '../ui';

const FACTS = ['name', 'country', 'retention'] as const;

/** Who runs the model, where, and how long they keep what they are sent, as the operator has set it. */
export const ProviderFacts = observer(function ProviderFacts(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { config } = useStores();
  const provider = config.value?.modelProvider;

  if (!provider && config.error) {
    return (
      <View>
        <Notice tone="warning" message={errorText(config.error)} />
        <TextLink label={t('common.retry')} onPress={config.load} />
      </View>
    );
  }
  return (
    <View style={styles.table}>
      {FACTS.map((fact) => (
        <Fact key={fact}>
          <Text variant="caption" color="quiet">
            {t(`legal.provider.${fact}`)}
          </Text>
          {provider ? (
            <Text variant="label">{provider[fact] ?? t('legal.provider.unstated')}</Text>
          ) : (
            <Skeleton width={96} />
          )}
        </Fact>
      ))}
    </View>
  );
});

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  table: { gap: spacing.sm, padding: spacing.gap, borderRadius: radius.field, backgroundColor: colors.input },
}));
