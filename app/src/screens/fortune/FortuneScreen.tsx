import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type CompositeScreenProps, useScrollToTop } from '@react-navigation/native';
import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { NoProfile } from '../../components/fortune/FortuneStates';
import { ShareButton } from '../../components/share/ShareButton';
import { Deferred, EmptyState, Screen, SegmentedControl } from '../../components/ui';
import type { ScreenProps, TabParams } from '../../navigation/types';
import type { Period } from '../../store/FortuneStore';
import { useStores } from '../../store/StoreProvider';
import { DateChooser } from './DateChooser';
import { FortuneDetails } from './FortuneDetails';
import { MonthStepper } from './MonthStepper';
import { ProfileSwitch } from './ProfileSwitch';
import { WhatAwaits } from './WhatAwaits';
import { readTypedDate } from './typedDate';

const VIEWS = ['today', 'month', 'date'] as const;

type FortuneScreenProps = CompositeScreenProps<
  BottomTabScreenProps<TabParams, 'Fortune'>,
  ScreenProps<'Tabs'>
>;

/** What it shows is in its params, so that Home, the widget and a notification all arrive at today. */
export const FortuneScreen = observer(function FortuneScreen({
  route: { params },
  navigation,
}: FortuneScreenProps): ReactElement {
  const { t } = useTranslation();
  const { fortunes, profiles } = useStores();
  const scrollRef = useRef<ScrollView>(null);

  const today = fortunes.day;
  const view = VIEWS.find((known) => known === params?.view) ?? 'today';
  const { date } = readTypedDate(String(params?.date));
  const month = dayjs(readTypedDate(String(params?.month)).date ?? today).format('YYYY-MM-01');
  const profile = profiles.byId(params?.profileId) ?? profiles.main;
  const periods: Record<typeof view, Period | undefined> = {
    today: undefined,
    month: { scope: 'month', date: month },
    date: date && date !== today ? { scope: 'day', date } : undefined,
  };
  const showDate = (chosen: string | undefined): void => navigation.setParams({ date: chosen });
  const labelOf = (option: typeof view): string =>
    t(`fortune.views.${option === 'month' && !dayjs(month).isSame(today, 'month') ? 'otherMonth' : option}`);

  function showTomorrow(): void {
    Keyboard.dismiss();
    showDate(dayjs(today).add(1, 'day').format('YYYY-MM-DD'));
  }

  useScrollToTop(scrollRef);
  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [view]);

  if (!profile) {
    return (
      <Screen tab title={t('common.tabs.fortune')}>
        <NoProfile />
        {profiles.list.value && <WhatAwaits />}
      </Screen>
    );
  }
  const lacksDate = view === 'date' && !date;
  const fortune = lacksDate ? undefined : fortunes.of(profile, periods[view]).value;
  return (
    <Screen
      tab
      title={t('common.tabs.fortune')}
      scrollRef={scrollRef}
      right={
        <>
          <ProfileSwitch profile={profile} onChange={(profileId) => navigation.setParams({ profileId })} />
          {fortune && <ShareButton facts={{ kind: 'fortune', name: profile.name, fortune }} />}
        </>
      }
    >
      <SegmentedControl
        label={t('fortune.period')}
        options={VIEWS.map((value) => ({ value, label: labelOf(value) }))}
        value={view}
        onChange={(chosen) => navigation.setParams({ view: chosen })}
      />
      {view === 'month' && (
        <MonthStepper
          month={month}
          today={today}
          onChange={(chosen) => navigation.setParams({ month: chosen })}
        />
      )}
      {view === 'date' && <DateChooser date={date} today={today} onChange={showDate} />}
      {lacksDate ? (
        <EmptyState
          icon="calendar"
          title={t('fortune.date.emptyTitle')}
          message={t('fortune.date.emptyMessage')}
          action={{
            label: t('fortune.date.tomorrow'),
            onPress: showTomorrow,
          }}
        />
      ) : (
        <Deferred>
          <FortuneDetails
            profile={profile}
            period={periods[view]}
            onPickDay={(day) => navigation.setParams({ view: 'date', date: day })}
          />
        </Deferred>
      )}
    </Screen>
  );
});
