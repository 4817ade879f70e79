import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../constants/theme';
import { Notice } from './Notice';

/** Stands at the very top of the app, and so takes the status bar's inset itself. */
export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      message={t('common.offline')}
      style={[styles.banner, { paddingTop: top + spacing.sm }]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
});
