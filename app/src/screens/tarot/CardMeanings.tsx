import type { TarotDraw } from '@dalmasil/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardPicture } from '../../components/tarot/CardPicture';
import { useSpreadWords, type SpreadPlace, type WordedCard } from '../../components/tarot/useSpreadWords';
import { Card, SectionHeading, Sheet, Text, Touchable } from '../../components/ui';
import { spacing } from '../../constants/theme';

function CardMeaning({ place, card }: { place: SpreadPlace; card: WordedCard }): ReactElement {
  const [enlarged, setEnlarged] = useState(false);
  const title = `${card.name} · ${card.direction}`;

  return (
    <>
      <Touchable style={styles.row} onPress={() => setEnlarged(true)}>
        <CardPicture card={card} style={styles.thumbnail} />
        <View style={styles.words}>
          <Text variant="caption" color="quiet">
            {place.name}
          </Text>
          <Text variant="strong">{title}</Text>
          <Text variant="label" color="primary">
            {card.keywords}
          </Text>
          <Text>{card.meaning}</Text>
        </View>
      </Touchable>
      <Sheet visible={enlarged} title={title} onClose={() => setEnlarged(false)}>
        <CardPicture card={{ ...card, reversed: false }} style={styles.enlarged} />
        <Text variant="caption" color="quiet" align="center">
          {place.name} · {place.asks}
        </Text>
        <Text variant="heading" align="center">
          {card.meaning}
        </Text>
        <Text variant="label" color="primary" align="center">
          {card.keywords}
        </Text>
      </Sheet>
    </>
  );
}

export function CardMeanings({ draw }: { draw: TarotDraw }): ReactElement {
  const { t } = useTranslation();
  const places = useSpreadWords(draw);
  return (
    <Card>
      <SectionHeading title={t('tarot.meanings')} hint={t('tarot.meaningsHint')} />
      {places.map((place) => place.card && <CardMeaning key={place.name} place={place} card={place.card} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.page, paddingVertical: spacing.xs },
  thumbnail: { width: 64 },
  words: { flex: 1, gap: 2 },
  enlarged: { width: 195, alignSelf: 'center', marginVertical: spacing.sm },
});
