import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureCard, type CardImage } from './cardImage';
import { ChartCard } from './cards/ChartCard';
import { FortuneCard } from './cards/FortuneCard';
import { MatchCard } from './cards/MatchCard';
import { PictureEvents } from './cards/Picture';
import { TarotCard } from './cards/TarotCard';
import { CARD, unit } from './cards/units';
import type { CardProps } from './shareable';

function AnyCard({ facts, personal }: CardProps): ReactElement {
  switch (facts.kind) {
    case 'saju':
      return <ChartCard facts={facts} personal={personal} />;
    case 'compatibility':
      return <MatchCard facts={facts} personal={personal} />;
    case 'tarot':
      return <TarotCard facts={facts} personal={personal} />;
    case 'fortune':
      return <FortuneCard facts={facts} personal={personal} />;
  }
}

export type Outcome = CardImage | 'failed';

interface CardStudioProps extends CardProps {
  onOutcome: (outcome: Outcome) => void;
}

/** Draws a card off screen and captures it once its pictures are in. The image lasts as long as the studio. */
export function CardStudio({ facts, personal, onOutcome }: CardStudioProps): ReactElement {
  const card = useRef<View>(null);
  const [loaded, setLoaded] = useState<Record<string, boolean>>({});
  const states = Object.values(loaded);
  const ready = states.length > 0 && states.every(Boolean);
  const events = useMemo(
    () => ({
      onChange: (id: string, isLoaded: boolean) => setLoaded((others) => ({ ...others, [id]: isLoaded })),
      onError: () => onOutcome('failed'),
    }),
    [onOutcome],
  );

  useEffect(() => {
    if (!ready || !card.current) return;
    let wanted = true;
    const capture = captureCard(card.current, `dalmasil-${facts.kind}`).catch(() => null);
    void capture.then((image) => wanted && onOutcome(image ?? 'failed'));
    return () => {
      wanted = false;
      void capture.then((image) => image?.release());
    };
  }, [ready, facts.kind, onOutcome]);

  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={card} collapsable={false} style={styles.card}>
        <PictureEvents value={events}>
          <AnyCard facts={facts} personal={personal} />
        </PictureEvents>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: 0, left: -10_000 },
  card: { width: unit(CARD.width), height: unit(CARD.height) },
});
