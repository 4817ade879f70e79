import { REWARDS } from '@dalmasil/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../store/StoreProvider';
import { Button } from '../ui';
import { useMemberAction } from './useMemberAction';

/** It stays tappable when done, since only the server knows whether Korea's day has turned. */
export const CheckInButton = observer(function CheckInButton({ short }: { short?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { account, connectivity, earning } = useStores();
  const { run } = useMemberAction();
  const reward = { count: REWARDS.checkin };
  const [action, done] = short
    ? [t('rights.checkIn.shortAction', reward), t('rights.checkIn.shortDone')]
    : [t('rights.checkIn.action', reward), t('rights.checkIn.done')];

  async function checkIn(): Promise<string> {
    await earning.checkIn();
    return t('rights.earned', reward);
  }

  return (
    <Button
      compact
      variant={account.isMember && !earning.checkedIn ? 'primary' : 'tinted'}
      icon={earning.checkedIn ? 'check' : undefined}
      label={earning.checkedIn ? done : action}
      disabled={!connectivity.online}
      onPress={() => run(checkIn)}
    />
  );
});
