import { type InvitePreview, LIMITS } from '@dalmasil/contract';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, type IconName } from '../../components/ui';
import type { AppNavigation } from '../../navigation/types';
import { useStores } from '../../store/StoreProvider';

type Refusal = Exclude<InvitePreview['state'], 'open' | 'member'>;

const ICONS: Record<Refusal, IconName> = {
  own: 'send',
  full: 'users',
  expired: 'clock',
  closed: 'x-circle',
  deleted: 'trash-2',
  malformed: 'scissors',
};

interface RefusedInviteProps {
  state: Refusal;
  ownRoomId: string | null;
}

/** Says why a link gives no seat. */
export const RefusedInvite = observer(function RefusedInvite({
  state,
  ownRoomId,
}: RefusedInviteProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { isMember } = useStores().account;

  return (
    <Screen
      ground="night"
      title={t('common.appName')}
      footer={
        <>
          {ownRoomId ? (
            <Button
              label={t('room.join.toRoom')}
              onPress={() => navigation.replace('RoomWaiting', { sessionId: ownRoomId })}
            />
          ) : (
            <Button label={t('room.join.explore')} onPress={() => navigation.popTo('Tabs')} />
          )}
          {state === 'full' && !isMember && (
            <Button
              variant="plain"
              compact
              label={t('room.join.alreadyIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </>
      }
    >
      <EmptyState
        icon={ICONS[state]}
        title={t(`room.refusals.${state}.title`)}
        message={t(`room.refusals.${state}.message`, { hours: LIMITS.inviteHours })}
      />
    </Screen>
  );
});
