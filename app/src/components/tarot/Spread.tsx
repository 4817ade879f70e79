import type { TarotDraw } from '@dalmasil/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GOLD, spacing } from '../../constants/theme';
import { Text, TextGrowth } from '../ui';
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
      <View style={styles.places}>
        {places.map(({ name, card, label }, index) => (
          <View key={name} accessible role="img" aria-label={label} style={styles.place}>
            {card ? (
              <Face card={card} />
            ) : (
              <View style={[styles.empty, index === draw.cards.length && styles.next]}>
                <Text variant="title" color="primary">
                  {index + 1}
                </Text>
              </View>
            )}
            <TextGrowth value={1.3}>
              <View style={styles.words}>
                <Text variant="caption" color="quiet" align="center">
                  {name}
                </Text>
                {card && (
                  <Caption>
                    <Text variant="label" align="center">
                      {card.name}
                    </Text>
                    {card.reversed && (
                      <Text variant="small" color="primary" align="center">
                        {card.direction}
                      </Text>
                    )}
                  </Caption>
                )}
              </View>
            </TextGrowth>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { gap: spacing.page },
  places: { flexDirection: 'row', gap: spacing.gap },
  place: { flex: 1, gap: spacing.sm },
  empty: {
    ...CARD_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${GOLD}80`,
  },
  next: { borderColor: GOLD, backgroundColor: `${GOLD}14` },
  words: { minHeight: 54, marginHorizontal: -spacing.gap / 2 },
});
