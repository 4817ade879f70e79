import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AdSlot } from '../../components/rights';
import { Button, Screen, Text, TextLink } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useStores } from '../../store/StoreProvider';
import { BalanceCard } from './BalanceCard';
import { goalIn, goalName } from './goal';
import { Packs } from './Packs';
import { WaysToEarn } from './WaysToEarn';

export const RightsStoreScreen = observer(function RightsStoreScreen({
  route,
  navigation,
}: ScreenProps<'RightsStore'>): ReactElement {
  const { t } = useTranslation();
  const { account, earning, purchases } = useStores();
  const wanted = goalIn(route.params);
  const hasEnough = (): boolean => !!wanted && account.rights >= wanted.cost;

  useEffect(() => {
    void earning.reload();
    purchases.catchUp();
  }, [earning, purchases]);

  function returnIfEnough(): void {
    if (hasEnough() && navigation.isFocused()) navigation.goBack();
  }

  function nextStep(): ReactElement | null {
    if (!account.isMember)
      return <Button label={t('rights.signUp')} onPress={() => navigation.navigate('SignIn')} />;
    if (!wanted || !hasEnough()) return null;
    return <Button label={t('rights.goOn', { purpose: goalName(wanted, t) })} onPress={returnIfEnough} />;
  }

  return (
    <Screen title={t('rights.title')} footer={nextStep()}>
      <BalanceCard
        wanted={wanted}
        link={
          account.isMember && (
            <TextLink
              color="text"
              label={t('rights.ledger.title')}
              onPress={() => navigation.navigate('Ledger')}
            />
          )
        }
      />
      <WaysToEarn />
      {purchases.available && <Packs onBought={returnIfEnough} />}
      <Text variant="caption" color="quiet" align="center">
        {t('rights.promise')}
      </Text>
      <AdSlot />
    </Screen>
  );
});
