import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { errorText } from '../../helpers/errorText';
import { useStores } from '../../store/StoreProvider';
import { ErrorState, SkeletonCard } from '../ui';

/** Stands in for whatever needs the profiles, until they have loaded. */
export const ProfilesFallback = observer(function ProfilesFallback(): ReactElement {
  const { error, loading, load } = useStores().profiles.list;
  return error && !loading ? <ErrorState message={errorText(error)} onRetry={load} /> : <SkeletonCard />;
});
