import { TELLER_IDS, type TellerId } from '@dalmasil/contract';
import { useNavigationState } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BalanceButton } from '../../components/layouts/BalanceButton';
import { ProfilesFallback } from '../../components/profile/ProfilesFallback';
import { Button, Card, Deferred, PageHeading, Screen, TellerAvatar, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/types';
import { useFlow } from '../../navigation/useFlow';
import { useOpenSession } from '../../navigation/useOpenSession';
import { useStores } from '../../store/StoreProvider';
import { priceOf, savedReadings, SUGGESTED_TELLERS } from './offer';
import { TellerCard } from './TellerCard';

export const TellerPickerScreen = observer(function TellerPickerScreen({
  route,
}: ScreenProps<'TellerPicker'>): ReactElement {
  const { t } = useTranslation();
  const { account, connectivity, profiles } = useStores();
  const { advance, busy } = useFlow();
  const openSession = useOpenSession();
  const followsProfile = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'ProfileSetup'),
  );
  const [picked, setPicked] = useState<TellerId>();

  const { intent } = route.params;
  const kind = intent.kind === 'join' ? 'compatRoom' : intent.kind;
  const profile = intent.profileId ? profiles.byId(intent.profileId) : profiles.main;
  const readings = savedReadings(kind, profile);
  const tellerId = picked ?? readings[0]?.tellerId ?? SUGGESTED_TELLERS[kind];
  const saved = readings.find((reading) => reading.tellerId === tellerId);

  // A reading may have been bought on another device, or by a try whose answer was lost.
  useEffect(() => {
    if (!busy) void profiles.list.load();
  }, [busy, profiles]);

  function buttonLabel(): string {
    const teller = t(`tellers.${tellerId}.name`);
    const action = t(`tellers.picker.actions.${saved ? 'reopen' : kind}`, { teller });
    const cost = saved ? 0 : priceOf(kind, profile, account.user);
    if (cost === 'signUp') return t('tellers.picker.button', { action, price: t('tellers.picker.signUp') });
    return t('tellers.picker.button', {
      action,
      price: cost ? t('common.rights', { count: cost }) : t('common.free'),
    });
  }

  function consult(): void {
    if (saved) openSession({ id: saved.sessionId, type: 'saju', status: 'open' });
    else void advance({ ...intent, tellerId });
  }

  if (kind === 'saju' && !profiles.list.value) {
    return (
      <Screen>
        <ProfilesFallback />
      </Screen>
    );
  }
  return (
    <Screen
      title={
        kind === 'saju' && profile && !followsProfile && t('tellers.picker.sajuOf', { name: profile.name })
      }
      right={
        kind === 'saju' && followsProfile ? (
          <Text variant="caption" color="quiet">
            {t('profile.step', { step: 2 })}
          </Text>
        ) : (
          account.isMember && <BalanceButton />
        )
      }
      footer={
        <Button
          label={buttonLabel()}
          busy={busy}
          disabled={!connectivity.online && !saved}
          onPress={consult}
        />
      }
    >
      <PageHeading title={t('tellers.picker.title')} hint={t('tellers.picker.hint')} />
      <Deferred>
        <View role="radiogroup" aria-label={t('tellers.picker.title')} style={styles.cards}>
          {TELLER_IDS.map((id) => (
            <TellerCard
              key={id}
              tellerId={id}
              chosen={id === tellerId}
              hasRead={readings.some((reading) => reading.tellerId === id)}
              onPress={() => !busy && setPicked(id)}
            />
          ))}
        </View>
        <Card style={styles.greeting}>
          <TellerAvatar tellerId={tellerId} size={32} />
          <Text style={styles.words}>{t(`tellers.${tellerId}.greeting`)}</Text>
        </Card>
      </Deferred>
    </Screen>
  );
});

const styles = StyleSheet.create({
  // Each card has a 6-point ring round it, seen or not.
  cards: { flexDirection: 'row', flexWrap: 'wrap', margin: -6 },
  greeting: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.gap },
  words: { flex: 1 },
});
