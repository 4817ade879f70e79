import { COSTS } from '@dalmasil/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, TextLink } from '../../components/ui';
import { makeStyles } from '../../constants/theme';
import type { RoomView } from './roomView';

/** Says why the teller can't be asked. Only the inviter can mend it, so only they get a way to. */
export function RoomNotice({ room, onMenu }: { room: RoomView; onMenu: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  if (!room.notice) return null;

  const openStore = (): void =>
    navigation.navigate('RightsStore', { item: 'question', cost: COSTS.question });
  return (
    <View style={styles.strip}>
      <Notice
        tone="warning"
        icon="info"
        message={t(`chat.room.notices.${room.notice}`, { name: room.otherName })}
        style={styles.notice}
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

const useStyles = makeStyles(({ colors, spacing }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.gap,
    backgroundColor: colors.warningTint,
  },
  notice: { flex: 1 },
}));
