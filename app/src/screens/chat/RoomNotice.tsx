import { COSTS } from '@dalmasil/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, TextLink, useLargeText } from '../../components/ui';
import { makeStyles } from '../../constants/theme';
import type { RoomView } from './roomView';

/** Says why the teller can't be asked. Only the inviter can mend it, so only they get a way to. */
export function RoomNotice({ room, onMenu }: { room: RoomView; onMenu: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const stacked = useLargeText();
  if (!room.notice) return null;

  const openStore = (): void =>
    navigation.navigate('RightsStore', { item: 'question', cost: COSTS.question });
  return (
    <View style={[styles.strip, !stacked && styles.row]}>
      <Notice
        tone="warning"
        icon="info"
        message={t(`chat.room.notices.${room.notice}`, { name: room.otherName })}
        style={stacked ? styles.above : styles.beside}
      />
      {room.notice === 'inviterOut' && (
        <TextLink color="warning" label={t('chat.room.notices.getRights')} onPress={openStore} />
      )}
      {room.notice === 'inviterSeesLimit' && (
        <TextLink color="warning" label={t('chat.room.notices.raiseLimit')} onPress={onMenu} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  strip: {
    alignItems: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.warningTint,
  },
  row: { flexDirection: 'row', paddingRight: spacing.gap },
  beside: { flex: 1 },
  above: { alignSelf: 'stretch' },
}));
