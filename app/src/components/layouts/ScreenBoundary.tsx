import { reloadAppAsync } from 'expo';
import { type ReactElement, type ReactNode, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, SkeletonCard } from '../ui';

function Crashed(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="cloud"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        action={{ label: t('errors.crash.action'), icon: 'refresh-cw', onPress: () => void reloadAppAsync() }}
      />
    </Screen>
  );
}

/** Stands in for a screen while its code loads, and when drawing it fails. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  const loading = (
    <Screen>
      <SkeletonCard />
    </Screen>
  );
  return (
    <ErrorBoundary FallbackComponent={Crashed}>
      <Suspense fallback={loading}>{children}</Suspense>
    </ErrorBoundary>
  );
}
