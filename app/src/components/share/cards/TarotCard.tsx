import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CardProps, SharedPlace } from '../shareable';
import { Band } from './bands';
import { Glow } from './Drawing';
import { Frame } from './Frame';
import { Picture } from './Picture';
import { unit } from './units';
import { Words } from './Words';

const SHORT_QUESTION = 22;
const LONGEST_QUESTION = 50;

/** Cut here and not by `numberOfLines`, whose ellipsis a browser's capture leaves out. */
function shorten(question: string): string {
  const characters = [...question.replace(/\s+/g, ' ')];
  const kept = characters.slice(0, LONGEST_QUESTION).join('');
  return characters.length > LONGEST_QUESTION ? `${kept.replace(/ \S{0,12}$/, '')}…` : kept;
}

function Place({ name, card, picture }: SharedPlace): ReactElement {
  return (
    <View style={styles.place}>
      <View style={styles.placeName}>
        <Words size={9.5} color="quiet">
          {name}
        </Words>
      </View>
      <Picture source={picture} style={[styles.picture, card.reversed && styles.reversed]} />
      <Words variant="heading" size={11.5} color="primary">
        {card.name}
      </Words>
      <Words variant="label" size={8.5} color="quiet">
        {card.direction}
      </Words>
      <Words size={9}>{card.keywords}</Words>
    </View>
  );
}

export function TarotCard({ facts, personal }: CardProps<'tarot'>): ReactElement {
  const { t } = useTranslation();
  const heading = personal ? shorten(facts.question) : facts.spreadName;

  return (
    <Frame title={t('share.tarot.title')} art={<Glow x={180} y={220} radius={170} />}>
      <Band top={56} height={56}>
        <Words variant="heading" size={heading.length > SHORT_QUESTION ? 13 : 20} style={styles.heading}>
          {heading}
        </Words>
      </Band>
      <View style={styles.spread}>
        {facts.places.map((place) => (
          <Place key={place.name} {...place} />
        ))}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: unit(22) },
  spread: { position: 'absolute', top: unit(108), left: unit(28), flexDirection: 'row', gap: unit(8) },
  place: { width: unit(96), gap: unit(1) },
  placeName: { height: unit(28), justifyContent: 'flex-end' },
  picture: { height: unit(160), marginVertical: unit(5), borderRadius: unit(6) },
  reversed: { transform: [{ rotate: '180deg' }] },
});
