import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, SkeletonCard } from '../../components/ui';
import { errorText } from '../../helpers/errorText';
import type { ScreenProps } from '../../navigation/types';
import { Invitation } from './Invitation';
import { RefusedInvite } from './RefusedInvite';
import { useEnterRoom } from './useEnterRoom';
import { useInvitePreview } from './useInvitePreview';

export const JoinScreen = observer(function JoinScreen({ route }: ScreenProps<'Join'>): ReactElement {
  const { t } = useTranslation();
  const token = route.params?.token ?? '';
  const { preview, error, reload } = useInvitePreview(token);
  useEnterRoom(preview?.state === 'member' ? preview.sessionId : null);

  if (preview?.state === 'open') return <Invitation token={token} preview={preview} onTried={reload} />;
  if (preview && preview.state !== 'member')
    return <RefusedInvite state={preview.state} ownRoomId={preview.sessionId} />;
  return (
    <Screen ground="night" title={t('common.appName')}>
      {error ? <ErrorState message={errorText(error)} onRetry={reload} /> : <SkeletonCard lines={5} />}
    </Screen>
  );
});
