import { Coin, Dialog, NightCard } from '@dalmasil/app/src/components/ui';
import { useLocalized } from '@dalmasil/app/src/locales';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { stage } from './stage';

const AD_SECONDS = 3;

function SimulatedAd({ end }: { end: (completed: boolean) => void }): ReactElement {
  const localized = useLocalized();
  const [left, setLeft] = useState(AD_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => setLeft((seconds) => Math.max(seconds - 1, 0)), 1_000);
    return () => clearInterval(timer);
  }, []);

  const label =
    left > 0 ? { ko: `${left}초 남음`, en: `${left} s left` } : { ko: '보상 받기', en: 'Collect the reward' };
  return (
    <Dialog
      visible
      title={localized({ ko: '개발용 광고', en: 'A simulated ad' })}
      action={{ label: localized(label), disabled: left > 0, onPress: () => end(true) }}
      cancelLabel={localized({ ko: '건너뛰기', en: 'Skip' })}
      onClose={() => end(false)}
    >
      <NightCard style={styles.picture}>
        <Coin size={96} />
      </NightCard>
    </Dialog>
  );
}

export const CommerceOverlay = observer(function CommerceOverlay(): ReactElement | null {
  const localized = useLocalized();
  const scene = stage.get();

  if (!scene) return null;
  if (scene.kind === 'ad') return <SimulatedAd end={scene.end} />;
  const { rights, price, end } = scene;
  return (
    <Dialog
      visible
      icon="credit-card"
      title={localized({ ko: '개발용 스토어', en: 'The local store' })}
      message={localized({
        ko: `이용권 ${rights}개 묶음이에요. 실제로 결제되지는 않아요.`,
        en: `A pack of ${rights}. No money is taken.`,
      })}
      action={{ label: localized({ ko: `${price} 결제`, en: `Pay ${price}` }), onPress: () => end(true) }}
      onClose={() => end(false)}
    />
  );
});

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
});
