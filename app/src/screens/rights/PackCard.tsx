import { type Pack, PACKS } from '@dalmasil/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card, Coin, Text } from '../../components/ui';
import { makeStyles } from '../../constants/theme';

/** Three fit across the narrowest phone. Larger text wraps them. */
const NARROWEST = 84;

interface PackCardProps {
  pack: Pack;
  /** As the store writes it. */
  price: string;
  disabled: boolean;
  onPress: () => void;
}

export function PackCard({ pack, price, ...press }: PackCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // A storefront abroad charges in its own money, of which our price for one says nothing.
  const isListPrice = /₩|원|KRW/.test(price) && price.replace(/\D/g, '') === String(pack.amountKRW);

  return (
    <Card
      aria-label={t('rights.packs.buy', { count: pack.rights, price })}
      style={[styles.card, { flexBasis: NARROWEST * fontScale }]}
      {...press}
    >
      <View style={styles.coins}>
        {PACKS.filter(({ rights }) => rights <= pack.rights).map(({ id }) => (
          <View key={id} style={styles.coin}>
            <Coin size={30} />
          </View>
        ))}
      </View>
      <View>
        <Text variant="figure" align="center">
          {pack.rights}
        </Text>
        {isListPrice && (
          <Text variant="caption" color="quiet" align="center">
            {t('rights.packs.each', { price: Math.round(pack.amountKRW / pack.rights) })}
          </Text>
        )}
      </View>
      <View style={styles.price}>
        <Text variant="strong" color="primary" align="center">
          {price}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, sizes }) => ({
  card: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.gap },
  coins: { flexDirection: 'row', justifyContent: 'center' },
  coin: { marginHorizontal: -8, padding: 2, borderRadius: radius.pill, backgroundColor: colors.card },
  price: {
    minHeight: sizes.touch,
    marginTop: 'auto',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.tint,
  },
}));
