import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../ui';

/** While `active`, asks before the screen is left by any way: the arrow, a swipe or the back button. */
export function LeaveGuard({ active }: { active: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setHeld(data.action));

  function leave(): void {
    setHeld(null);
    if (held) navigation.dispatch(held);
  }

  return (
    <Dialog
      visible={held !== null}
      title={t('profile.leave.title')}
      message={t('profile.leave.message')}
      action={{ label: t('profile.leave.confirm'), variant: 'danger', onPress: leave }}
      cancelLabel={t('profile.leave.cancel')}
      onClose={() => setHeld(null)}
    />
  );
}
