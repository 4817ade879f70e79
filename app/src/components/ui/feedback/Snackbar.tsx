import type { ReactElement } from 'react';
import { makeStyles } from '../../../constants/theme';
import { Rise } from '../basics/Rise';
import { Text } from '../basics/Text';
import { TextLink } from '../buttons/TextLink';
import { useAnnouncement } from './useAnnouncement';

interface SnackbarProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Snackbar({ message, action }: SnackbarProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Rise role="alert" style={styles.bar}>
      <Text color="onInverse" style={styles.message}>
        {message}
      </Text>
      {action && <TextLink color="onInverse" {...action} />}
    </Rise>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    borderRadius: radius.button,
    backgroundColor: colors.inverse,
    boxShadow: '0 6px 20px rgba(7, 12, 31, 0.28)',
  },
  message: { flex: 1, paddingVertical: spacing.gap },
}));
