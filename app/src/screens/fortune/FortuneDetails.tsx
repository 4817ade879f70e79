import type { Profile } from '@dalmasil/contract';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CharmLine, CharmsCard } from '../../components/fortune/Charms';
import { FortuneCard } from '../../components/fortune/FortuneCard';
import { EarlierDayNotice, FortuneFallback } from '../../components/fortune/FortuneStates';
import { Button, Card, SectionHeading, Staged, Text } from '../../components/ui';
import { useLocalized } from '../../locales';
import { useFlow } from '../../navigation/useFlow';
import type { Period } from '../../store/FortuneStore';
import { useStores } from '../../store/StoreProvider';
import { BestDays, MonthCalendar } from './MonthCalendar';
import { Reasons } from './Reasons';

interface FortuneDetailsProps {
  profile: Profile;
  /** Today, if left out. */
  period?: Period;
  onPickDay: (date: string) => void;
}

export const FortuneDetails = observer(function FortuneDetails({
  profile,
  period,
  onPickDay,
}: FortuneDetailsProps): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const navigation = useNavigation();
  const { advance } = useFlow();
  const { connectivity, fortunes } = useStores();
  const { online } = connectivity;
  const today = fortunes.day;
  const entry = fortunes.of(profile, period);
  const fortune = entry.value;

  useEffect(() => void entry.load(), [entry, online, today]);

  if (!fortune) return <FortuneFallback of={entry} />;
  const { scope, date } = fortune;
  return (
    <Staged key={scope}>
      <FortuneCard fortune={fortune} today={today}>
        {scope === 'month' && <CharmLine fortune={fortune} />}
      </FortuneCard>
      {!period && <EarlierDayNotice of={entry} />}
      {scope === 'month' && <MonthCalendar fortune={fortune} today={today} onPick={onPickDay} />}
      {scope === 'month' ? (
        <BestDays fortune={fortune} onPick={onPickDay} />
      ) : (
        <CharmsCard fortune={fortune} />
      )}
      <Card>
        <SectionHeading title={t(`fortune.advice.${scope === 'day' && date === today ? 'today' : scope}`)} />
        <Text>{localized(fortune.guidance)}</Text>
        <Button
          compact
          icon="message-circle"
          label={t('fortune.ask')}
          disabled={!online}
          onPress={() => advance({ kind: 'fortune', profileId: profile.id, scope, date })}
        />
      </Card>
      <Button
        variant="tinted"
        icon="grid"
        label={t('fortune.addWidget')}
        onPress={() => navigation.navigate('WidgetGuide')}
      />
      <Reasons key={scope + date} reasons={fortune.reasons} profile={profile} />
      <Text variant="small" color="quiet" align="center">
        {t('fortune.disclaimer')}
      </Text>
    </Staged>
  );
});
