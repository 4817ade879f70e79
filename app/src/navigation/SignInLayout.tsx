import { type ReactElement, useEffect } from 'react';
import { ScreenBoundary } from '../components/layouts/ScreenBoundary';
import { useStores } from '../store/StoreProvider';

interface SignInLayoutProps {
  inviteCode?: string;
  children: ReactElement;
}

/** Keeps a link's invite code for a later sign-up, even if the user turns back before the screen has loaded. */
export function SignInLayout({ inviteCode, children }: SignInLayoutProps): ReactElement {
  const { preferences } = useStores();
  useEffect(() => {
    if (inviteCode) preferences.update({ inviteCode });
  }, [inviteCode, preferences]);
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
