import type { TarotDraw } from '@dalmasil/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GOLD, spacing } from '../../constants/theme';
import { Text, useLargeText } from '../ui';
import { CARD_SHAPE, CardPicture } from './CardPicture';
import { AfterFlip, FlippingCard } from './FlippingCard';
import { useSpreadWords } from './useSpreadWords';

interface SpreadProps {
  draw: TarotDraw;
  /** Cards turn over as they arrive, and a long question is cut short to leave room for the deck. */
  drawing?: boolean;
}

/** The question over its three cards. It belongs on the night sky. */
export function Spread({ draw, drawing }: SpreadProps): ReactElement {
  const { t } = useTranslation();
  const places = useSpreadWords(draw);
  const Face = drawing ? FlippingCard : CardPicture;
  const Caption = drawing ? AfterFlip : View;
  const stacked = useLargeText();
  const layout = stacked ? down : across;
  const align = stacked ? 'left' : 'center';

  return (
    <View style={styles.spread}>
      <View>
        <Text variant="caption" color="quiet" align="center">
          {t('tarot.question')}
        </Text>
        <Text
          role="heading"
          aria-level={2}
          variant="headline"
          align="center"
          numberOfLines={drawing ? 2 : undefined}
        >
          {draw.question}
        </Text>
      </View>
      <View style={layout.places}>
        {places.map(({ name, card, label }, index) => (
          <View key={name} accessible role="img" aria-label={label} style={layout.place}>
            <View style={layout.picture}>
              {card ? (
                <Face card={card} />
              ) : (
                <View style={[styles.empty, index === draw.cards.length && styles.next]}>
                  <Text variant="title" color="primary">
                    {index + 1}
                  </Text>
                </View>
              )}
            </View>
            <View style={layout.words}>
              <Text variant="caption" color="quiet" align={align}>
                {name}
              </Text>
              {card && (
                <Caption>
                  <Text variant="label" align={align}>
                    {card.name}
                  </Text>
                  {card.reversed && (
                    <Text variant="small" color="primary" align={align}>
                      {card.direction}
                    </Text>
                  )}
                </Caption>
              )}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { gap: spacing.page },
  empty: {
    ...CARD_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${GOLD}80`,
  },
  next: { borderColor: GOLD, backgroundColor: `${GOLD}14` },
});

const across = StyleSheet.create({
  places: { flexDirection: 'row', gap: spacing.gap },
  place: { flex: 1 },
  picture: { marginBottom: spacing.sm },
  words: { minHeight: 54, marginHorizontal: -spacing.gap / 2 },
});

const down = StyleSheet.create({
  places: { gap: spacing.sm },
  place: { flexDirection: 'row', alignItems: 'center' },
  picture: { width: 52, marginRight: spacing.gap },
  words: { flex: 1 },
});
