import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../../constants/theme';
import { IconTile, type IconName } from '../basics/Icon';
import { Rise } from '../basics/Rise';
import { useLargeText } from '../basics/useLargeText';
import { Button, type ButtonProps } from '../buttons/Button';
import { Statement } from '../feedback/Statement';
import { Overlay } from './Overlay';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  action: ButtonProps;
  cancelLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

function Panel({ title, message, icon, action, cancelLabel, onClose, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useLargeText();

  return (
    <Rise distance={12} style={[styles.panel, hasLargeText && styles.wide]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        <View style={styles.words}>
          {icon && !hasLargeText && (
            <IconTile name={icon} size={52} accent={action.variant === 'danger' ? 'rose' : 'purple'} />
          )}
          <Statement title={title} message={message} />
        </View>
        {children}
        <View style={styles.buttons}>
          <Button {...action} />
          <Button variant="plain" compact label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </View>
      </ScrollView>
    </Rise>
  );
}

export function Dialog(props: DialogProps): ReactElement {
  return (
    <Overlay visible={props.visible} label={props.title} place="center" onClose={props.onClose}>
      <Panel {...props} />
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  panel: { flexShrink: 1, margin: spacing.xl, borderRadius: radius.sheet, backgroundColor: colors.card },
  wide: { marginHorizontal: spacing.sm },
  body: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.gap },
  words: { alignItems: 'center', gap: spacing.gap },
  buttons: { gap: spacing.xs },
}));
