import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { Button, Moon, NightSky, Notice, Sheet, SwitchRow, Text } from '../ui';
import { CARD } from './cards/units';
import { CardStudio, type Outcome } from './CardStudio';
import type { Shareable } from './shareable';

/** Of the window's height, so that the switch under the preview stays in view. */
const PREVIEW_WIDTH = 0.42;

function Preview({ outcome }: { outcome: Outcome | null }): ReactElement {
  const { t } = useTranslation();
  if (outcome && outcome !== 'failed') {
    const { uri } = outcome;
    return (
      <Image
        accessible
        accessibilityLabel={t('share.preview')}
        source={{ uri }}
        cachePolicy="none"
        style={styles.fill}
      />
    );
  }
  return (
    <NightSky style={[styles.fill, styles.waiting]}>
      <Moon size={96} />
      {outcome ? (
        <Text role="alert" align="center">
          {t('share.makeFailed')}
        </Text>
      ) : (
        <Text role="progressbar" aria-label={t('share.making')} align="center">
          {t('share.making')}
        </Text>
      )}
    </NightSky>
  );
}

/** The image is made before the tap: a browser opens its share sheet only straight from one. */
export function ShareSheet({ facts, onClose }: { facts: Shareable; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isTarot = facts.kind === 'tarot';
  // A question may hold anything, a birth date included, so it is left out until asked for.
  const [personal, setPersonal] = useState(!isTarot);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [delivery, setDelivery] = useState<'idle' | 'busy' | 'failed'>('idle');

  function press(): void {
    if (outcome === 'failed') return setOutcome(null);
    setDelivery('busy');
    outcome?.deliver().then(
      () => setDelivery('idle'),
      () => setDelivery('failed'),
    );
  }

  function redraw(withPersonal: boolean): void {
    setPersonal(withPersonal);
    setOutcome(null);
  }

  const action = outcome === 'failed' ? 'retry' : (outcome?.action ?? 'send');
  const button = {
    retry: { label: t('common.retry'), icon: 'refresh-cw' },
    send: { label: t('share.send'), icon: 'share' },
    save: { label: t('share.save'), icon: 'download' },
  } as const;

  return (
    <Sheet
      visible
      title={t('share.title')}
      onClose={onClose}
      footer={<Button {...button[action]} busy={!outcome || delivery === 'busy'} onPress={press} />}
    >
      {delivery === 'failed' && <Notice tone="danger" message={t('share.sendFailed')} />}
      <View style={[styles.preview, { maxWidth: height * PREVIEW_WIDTH }]}>
        <Preview outcome={outcome} />
      </View>
      <View style={styles.option}>
        <SwitchRow
          title={t(isTarot ? 'share.showQuestion' : 'share.showName')}
          subtitle={t(isTarot ? 'share.questionAsTyped' : 'share.noBirthDate')}
          value={personal}
          onChange={redraw}
        />
      </View>
      {outcome !== 'failed' && (
        <CardStudio key={String(personal)} facts={facts} personal={personal} onOutcome={setOutcome} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    aspectRatio: CARD.width / CARD.height,
    alignSelf: 'center',
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  waiting: { alignItems: 'center', justifyContent: 'center', padding: spacing.page },
  option: { marginHorizontal: -spacing.page, marginBottom: -spacing.sm },
});
