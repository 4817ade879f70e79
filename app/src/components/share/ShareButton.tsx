import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';
import { IconButton } from '../ui';
import type { Shareable } from './shareable';

/** For the right end of a header. The cards and the code that captures them load at the first tap. */
export function ShareButton({ facts }: { facts: Shareable }): ReactElement {
  const { t } = useTranslation();
  const { snackbar } = useStores();
  const [opened, setOpened] = useState<typeof import('./ShareSheet') | null>(null);

  function open(): void {
    import('./ShareSheet').then(setOpened, () => snackbar.show(t('share.makeFailed')));
  }

  return (
    <>
      <IconButton icon="share" label={t('share.open')} onPress={open} style={styles.button} />
      {opened && <opened.ShareSheet facts={facts} onClose={() => setOpened(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.sm } });
