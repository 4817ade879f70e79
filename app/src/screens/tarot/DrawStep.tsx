import { COSTS, type Deck, type TellerId } from '@dalmasil/contract';
import { SPREAD_SIZE } from '@dalmasil/tarot';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BalanceButton } from '../../components/layouts/BalanceButton';
import { Fan, SLOTS } from '../../components/tarot/Fan';
import { Spread } from '../../components/tarot/Spread';
import { useSpreadWords } from '../../components/tarot/useSpreadWords';
import { Button, Card, Notice, Rise, Screen, Text, TextLink } from '../../components/ui';
import { useAnnouncement } from '../../components/ui/feedback/useAnnouncement';
import { spacing } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';
import { TellerSays } from './TellerSays';
import type { TarotDrawing } from './useTarotDraw';

/** By how many cards have been drawn. */
const PROMPTS = ['first', 'second', 'third', 'done'] as const;

function anySlotBut(taken: number[]): number {
  const free = SLOTS.filter((slot) => !taken.includes(slot));
  return free[Math.floor(Math.random() * free.length)];
}

interface DrawStepProps {
  tellerId: TellerId;
  deck: Deck;
  drawing: TarotDrawing;
}

export const DrawStep = observer(function DrawStep({ tellerId, deck, drawing }: DrawStepProps): ReactElement {
  const { t } = useTranslation();
  const { online } = useStores().connectivity;
  const drawn = deck.cards.length;
  const complete = drawn === SPREAD_SIZE;
  const prompt = t(`tarot.prompts.${tellerId}.${PROMPTS[drawn]}`);
  const places = useSpreadWords(deck);
  const latest = places[drawn - 1];
  useAnnouncement(latest ? `${latest.label}. ${prompt}` : prompt);

  return (
    <Screen
      ground="night"
      title={t('common.sessionTypes.tarot')}
      right={<BalanceButton compact />}
      footer={
        complete && (
          <Button
            label={t('tarot.read', { count: COSTS.tarot })}
            busy={drawing.busy}
            disabled={!online}
            onPress={drawing.read}
          />
        )
      }
    >
      <Spread draw={deck} drawing />
      {online ? (
        <TellerSays tellerId={tellerId} line={prompt} />
      ) : (
        <Notice icon="wifi-off" message={t('tarot.offline')} />
      )}
      {complete ? (
        <Rise>
          <Card>
            {places.map(({ name, asks, card }) => (
              <View key={name}>
                <Text variant="caption" color="quiet" align="center">
                  {asks}
                </Text>
                <Text variant="heading" align="center">
                  {card?.keywords}
                </Text>
              </View>
            ))}
          </Card>
        </Rise>
      ) : (
        <Rise key="deck" distance={120} duration={480} style={styles.table}>
          <View style={styles.help}>
            {online && (
              <TextLink label={t('tarot.pickForMe')} onPress={() => drawing.pick(anySlotBut(deck.slots))} />
            )}
          </View>
          <Fan taken={deck.slots} lifted={drawing.lifted} disabled={!online} onPick={drawing.pick} />
        </Rise>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  table: { marginTop: 'auto', marginHorizontal: -spacing.page, marginBottom: -spacing.page },
  help: { flexDirection: 'row', justifyContent: 'center' },
});
