import type { Session } from '@dalmasil/contract';
import type { Finding } from '@dalmasil/saju/types';
import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Reply } from '../../components/chat/Reply';
import { ReplyActions } from '../../components/chat/ReplyActions';
import { IconTile, TellerAvatar, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import type { LiveMessage } from '../../store/conversation/Transcript';
import { AVATAR_SIZE, Bubble } from './Bubble';
import { PersonBubble } from './PersonBubble';

interface MessageRowProps {
  session: Session;
  message: LiveMessage;
  previous: LiveMessage | undefined;
  queued: boolean;
  onCitation: (finding: Finding) => void;
  onHeight: (seq: number, height: number) => void;
}

function DaySeparator({ instant }: { instant: string }): ReactElement {
  const { t } = useTranslation();
  const day = dayjs(instant).startOf('day');
  const recentDays = [t('chat.today'), t('chat.yesterday')];
  return (
    <Text variant="caption" color="quiet" align="center" style={styles.day}>
      {recentDays[dayjs().diff(day, 'day')] ?? day.format('LL')}
    </Text>
  );
}

export const MessageRow = observer(function MessageRow({
  previous,
  onHeight,
  ...props
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { session, message } = props;
  const { id, seq, role, kind, status, senderId, createdAt } = message.info;
  const startsDay = !previous || !dayjs(createdAt).isSame(previous.info.createdAt, 'day');

  function bubble(): ReactElement {
    if (role === 'user') {
      return (
        <PersonBubble
          session={session}
          senderId={senderId}
          message={{ id, text: message.text, aside: kind === 'aside' }}
        />
      );
    }
    if (kind === 'care') {
      return (
        <Bubble
          from="teller"
          name={t('chat.care.from')}
          avatar={<IconTile name="heart" accent="rose" size={AVATAR_SIZE} />}
        >
          <Reply {...props} />
        </Bubble>
      );
    }
    return (
      <Bubble
        from="teller"
        name={session.room ? t(`tellers.${session.tellerId}.name`) : undefined}
        avatar={<TellerAvatar tellerId={session.tellerId} size={AVATAR_SIZE} />}
        below={
          status === 'done' && (
            <View style={styles.actions}>
              <ReplyActions session={session} message={message} />
            </View>
          )
        }
      >
        <Reply {...props} />
      </Bubble>
    );
  }

  return (
    <View
      testID="message"
      style={styles.row}
      onLayout={({ nativeEvent }) => onHeight(seq, nativeEvent.layout.height)}
    >
      {startsDay && <DaySeparator instant={createdAt} />}
      {bubble()}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.gap },
  day: { marginTop: spacing.xs, marginBottom: spacing.gap },
  actions: { marginBottom: -spacing.gap },
});
