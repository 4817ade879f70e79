import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { CharmLine } from '../../components/fortune/Charms';
import { FortuneCard } from '../../components/fortune/FortuneCard';
import { EarlierDayNotice, FortuneFallback, NoProfile } from '../../components/fortune/FortuneStates';
import { Touchable } from '../../components/ui';
import { useStores } from '../../store/StoreProvider';

export const TodayCard = observer(function TodayCard(): ReactElement {
  const navigation = useNavigation();
  const { fortunes, profiles } = useStores();

  if (!profiles.main) return <NoProfile />;
  const entry = fortunes.of(profiles.main);
  if (!entry.value) return <FortuneFallback of={entry} />;
  return (
    <>
      <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Fortune' })}>
        <FortuneCard fortune={entry.value} today={fortunes.day}>
          <CharmLine fortune={entry.value} />
        </FortuneCard>
      </Touchable>
      <EarlierDayNotice of={entry} />
    </>
  );
});
