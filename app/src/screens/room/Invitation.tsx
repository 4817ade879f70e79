import type { InvitePreview } from '@dalmasil/contract';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { ConsentBlock, useConsent } from '../../components/consent';
import { ProfileChoice } from '../../components/room/ProfileChoice';
import { Button, Card, ListRow, Screen } from '../../components/ui';
import { useFlow } from '../../navigation/useFlow';
import { useStores } from '../../store/StoreProvider';
import { RoomHero } from './RoomHero';

interface InvitationProps {
  token: string;
  preview: InvitePreview;
  /** After a try to join, which may have found the seat gone. */
  onTried: () => void;
}

export const Invitation = observer(function Invitation({
  token,
  preview,
  onTried,
}: InvitationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, connectivity, profiles } = useStores();
  const { advance, busy } = useFlow();
  const consent = useConsent();
  const body = useRef<ScrollView>(null);
  /** Null is somebody new. */
  const [chosenId, setChosenId] = useState<string | null>();
  const profile = chosenId === null ? undefined : (profiles.byId(chosenId) ?? profiles.main);
  const name = preview.inviterName ?? '';
  const tellerId = preview.tellerId ?? 'love';

  async function join(): Promise<void> {
    if (consent.needed && !consent.confirm()) return body.current?.scrollToEnd();
    if (!profile) return navigation.navigate('ProfileSetup', { intent: { kind: 'join', token } });
    await advance({ kind: 'join', token, profileId: profile.id });
    onTried();
  }

  return (
    <Screen
      ground="night"
      title={t('common.appName')}
      scrollRef={body}
      footer={
        <>
          <Button
            label={
              profile
                ? t('room.join.enter')
                : t(account.isMember ? 'room.join.enterBirth' : 'room.join.asGuest')
            }
            busy={busy || (!profile && profiles.list.loading)}
            disabled={!connectivity.online}
            onPress={join}
          />
          {!account.isMember && (
            <Button
              variant="plain"
              compact
              label={t('room.join.signIn')}
              onPress={() => navigation.navigate('SignIn', { inviteCode: preview.inviteCode ?? undefined })}
            />
          )}
        </>
      }
    >
      <RoomHero
        inviter={name}
        tellerId={tellerId}
        vacancy={t('room.yourSeat')}
        title={t('room.join.title', { name })}
        hint={t('room.join.hint', { teller: t(`tellers.${tellerId}.name`) })}
      />
      <Card flush>
        <ListRow icon="eye" title={t('room.chartShared.title')} subtitle={t('room.chartShared.detail')} />
      </Card>
      {profiles.all.length > 0 && (
        <ProfileChoice
          label={t('room.join.profile')}
          profiles={profiles.all}
          chosen={profile}
          onChoose={setChosenId}
          onSomeoneNew={() => setChosenId(null)}
        />
      )}
      {consent.needed && <ConsentBlock {...consent.block} />}
    </Screen>
  );
});
