import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStores } from '../../store/StoreProvider';
import { BalanceBadge } from '../ui';

/** The live balance, which opens the store. */
export const BalanceButton = observer(function BalanceButton({
  compact,
}: {
  compact?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { rights } = useStores().account;
  return (
    <BalanceBadge balance={rights} compact={compact} onPress={() => navigation.navigate('RightsStore')} />
  );
});
