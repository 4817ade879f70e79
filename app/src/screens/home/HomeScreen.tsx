import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionRow } from '../../components/history/SessionRow';
import { titleOf, whenOf } from '../../components/history/sessionWords';
import { BalanceButton } from '../../components/layouts/BalanceButton';
import { AdSlot, CheckInCard } from '../../components/rights';
import { Card, ListRow, Screen, SectionHeading, Staged } from '../../components/ui';
import { useOpenSession } from '../../navigation/useOpenSession';
import { useStores } from '../../store/StoreProvider';
import { Tiles } from './Tiles';
import { TodayCard } from './TodayCard';

export const HomeScreen = observer(function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const { account, connectivity, history } = useStores();
  const { latest } = history;

  useFocusEffect(useCallback(() => void history.refresh(), [history]));

  return (
    <Screen tab title={t('common.appName')} right={<BalanceButton />}>
      <Staged>
        <TodayCard />
        {!account.isMember && (
          <Card flush>
            <ListRow
              icon="bookmark"
              title={t('home.guest.title')}
              subtitle={t('home.guest.message')}
              disabled={!connectivity.online}
              onPress={() => navigation.navigate('SignIn')}
            />
          </Card>
        )}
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
