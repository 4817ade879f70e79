import type { Session } from '@dalmasil/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TellerAvatar, Text, useLargeText } from '../../components/ui';
import { makeStyles } from '../../constants/theme';
import type { RoomView } from './roomView';

export function ChatTitle({ session, room }: { session: Session; room: RoomView | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useLargeText();
  const { tellerId, topic, type, names } = session;
  const subject = topic ? t(`common.topics.${topic}`) : t(`common.sessionTypes.${type}`);

  return (
    <View style={styles.title}>
      {!hasLargeText && <TellerAvatar tellerId={tellerId} size={38} />}
      <View style={styles.shrink}>
        <Text role="heading" variant="subtitle" numberOfLines={1}>
          {room ? names.join(' · ') : t(`tellers.${tellerId}.name`)}
        </Text>
        <View style={styles.status}>
          {room && <View style={[styles.dot, room.presence === 'together' && styles.lit]} />}
          <Text variant="caption" color="quiet" numberOfLines={1} style={styles.shrink}>
            {room
              ? t(`chat.room.${room.presence}`, { name: room.otherName })
              : [subject, ...names].join(' · ')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrink: { flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 1, borderColor: colors.quiet },
  lit: { borderColor: colors.success, backgroundColor: colors.success },
}));
