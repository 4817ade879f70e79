import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionRow } from '../../components/history/SessionRow';
import { titleOf, whenOf } from '../../components/history/sessionWords';
import { BalanceButton } from '../../components/layouts/BalanceButton';
import { KeepReadingCard } from '../../components/layouts/KeepReadingCard';
import { AdSlot, CheckInCard } from '../../components/rights';
import { Card, Screen, SectionHeading, Staged } from '../../components/ui';
import { useOpenSession } from '../../navigation/useOpenSession';
import { useStores } from '../../store/StoreProvider';
import { Tiles } from './Tiles';
import { TodayCard } from './TodayCard';

export const HomeScreen = observer(function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const { account, history } = useStores();
  const { latest } = history;

  useFocusEffect(useCallback(() => void history.refresh(), [history]));

  return (
    <Screen tab title={t('common.appName')} right={<BalanceButton />}>
      <Staged>
        <TodayCard />
        <KeepReadingCard />
        <CheckInCard />
        <Tiles />
        {latest && (
          <>
            <SectionHeading title={t('home.resume')} />
            <Card flush>
              <SessionRow
                session={latest}
                title={titleOf(latest, account.userId)}
                time={whenOf(latest.updatedAt, new Date())}
                onPress={() => openSession(latest, 'chat')}
              />
            </Card>
          </>
        )}
        <AdSlot />
      </Staged>
    </Screen>
  );
});
