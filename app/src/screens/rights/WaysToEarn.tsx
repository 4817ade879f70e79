import { REWARDS } from '@dalmasil/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, CostTag, ErrorState, ListRow, SkeletonCard } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { errorText } from '../../helpers/errorText';
import { useStores } from '../../store/StoreProvider';
import { AdRow } from './AdRow';
import { CheckInCalendar } from './CheckInCalendar';
import { InviteCode } from './InviteCode';

export const WaysToEarn = observer(function WaysToEarn(): ReactElement {
  const { t } = useTranslation();
  const { account, earning } = useStores();
  const { value: earnings, error, load } = earning.summary;

  if (!earnings) {
    return error ? <ErrorState message={errorText(error)} onRetry={load} /> : <SkeletonCard lines={5} />;
  }
  const count = earnings.invitesLeft;
  return (
    <>
      <CheckInCalendar earnings={earnings} />
      <Card flush style={styles.rows}>
        {earning.ads && <AdRow left={earnings.adsLeft} />}
        <ListRow
          icon="gift"
          title={t('rights.invite.title')}
          subtitle={count > 0 ? t('rights.invite.left', { count }) : t('rights.invite.noneLeft')}
          right={count > 0 && <CostTag reward amount={REWARDS.invite} />}
        />
        {account.user && account.isMember && <InviteCode code={account.user.inviteCode} />}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  rows: { paddingVertical: spacing.xs },
});
