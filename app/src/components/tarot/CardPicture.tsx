import type { DrawnCard } from '@dalmasil/tarot';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import cardBack from '../../../assets/tarot/back.webp';
import { CARD_FACES } from '../../../assets/tarot/faces';
import { NIGHT_GRADIENT } from '../../constants/theme';

export const CARD_SHAPE = { aspectRatio: 3 / 5, borderRadius: 8 } as const;

interface CardPictureProps {
  /** Face down without one. */
  card?: DrawnCard;
  style?: StyleProp<ViewStyle>;
}

export const CardPicture = memo(function CardPicture({ card, style }: CardPictureProps): ReactElement {
  return (
    <View aria-hidden style={[styles.card, style]}>
      <Image
        accessibilityLabel=""
        source={card ? CARD_FACES[card.cardId] : cardBack}
        style={[styles.picture, card?.reversed && styles.reversed]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...CARD_SHAPE, backgroundColor: NIGHT_GRADIENT[0], boxShadow: '0 2px 8px rgba(7, 12, 31, 0.45)' },
  picture: { flex: 1, borderRadius: CARD_SHAPE.borderRadius },
  reversed: { transform: [{ rotate: '180deg' }] },
});
