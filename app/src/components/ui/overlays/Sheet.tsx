import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../../constants/theme';
import { Rise } from '../basics/Rise';
import { Text } from '../basics/Text';
import { IconButton } from '../buttons/IconButton';
import { Overlay } from './Overlay';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** False for content that scrolls by itself. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

function Panel({ title, onClose, scroll = true, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <Rise distance={120} style={[styles.panel, { paddingBottom: bottom }]}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="headline" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="x" color="quiet" label={t('common.close')} onPress={onClose} />
      </View>
      {scroll ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, styles.shrink]}>{children}</View>
      )}
      {footer ? <View style={styles.body}>{footer}</View> : null}
    </Rise>
  );
}

export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay visible={props.visible} label={props.title} place="flex-end" onClose={props.onClose}>
      <Panel {...props} />
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingTop: spacing.page },
  title: { flex: 1, paddingLeft: spacing.sm },
  body: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingBottom: spacing.page },
  shrink: { flexShrink: 1 },
}));
