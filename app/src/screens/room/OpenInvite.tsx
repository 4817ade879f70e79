import type { Room, Session } from '@dalmasil/contract';
import dayjs from 'dayjs';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BalanceButton } from '../../components/layouts/BalanceButton';
import { Button, Card, Screen, Text } from '../../components/ui';
import { shareInvite } from '../../helpers/shareInvite';
import { useStores } from '../../store/StoreProvider';
import { CancelInvite } from './CancelInvite';
import { RoomHero } from './RoomHero';

/** What the inviter sees while the second seat is empty. */
export function OpenInvite({ session, room }: { session: Session; room: Room }): ReactElement {
  const { t } = useTranslation();
  const { snackbar } = useStores();

  async function copy(): Promise<void> {
    if (await setStringAsync(room.inviteUrl)) snackbar.show(t('room.waiting.copied'));
  }

  async function share(): Promise<void> {
    if (!(await shareInvite(session))) await copy();
  }

  return (
    <Screen
      ground="night"
      title={t('common.sessionTypes.compatRoom')}
      right={<BalanceButton compact />}
      footer={
        <>
          <Button icon="send" label={t('room.waiting.share')} onPress={share} />
          <CancelInvite sessionId={session.id} />
        </>
      }
    >
      <RoomHero
        inviter={session.names[0]}
        tellerId={session.tellerId}
        vacancy={t('room.emptySeat')}
        title={t('room.waiting.title')}
        hint={t('room.waiting.hint')}
      />
      <Card>
        <View style={styles.link}>
          <Text variant="label">{t('room.waiting.link')}</Text>
          <Text selectable>{room.inviteUrl}</Text>
          <Text variant="caption" color="quiet">
            {t('room.waiting.validUntil', { date: dayjs(room.expiresAt).format('lll') })}
          </Text>
        </View>
        <Button variant="tinted" compact icon="copy" label={t('room.waiting.copy')} onPress={copy} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { gap: 2 },
});
