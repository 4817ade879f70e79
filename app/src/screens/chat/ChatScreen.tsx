import type { Finding } from '@dalmasil/saju/types';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EvidenceSheet } from '../../components/chart/EvidenceSheet';
import { ConversationFallback } from '../../components/chat';
import { BalanceButton } from '../../components/layouts/BalanceButton';
import { Deferred, IconButton, Screen, Text, useLargeText } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useConversation } from '../../helpers/hooks/useConversation';
import type { ScreenProps } from '../../navigation/types';
import { useStores } from '../../store/StoreProvider';
import { ChatTitle } from './ChatTitle';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ResultCard } from './ResultCard';
import { RoomMenu } from './RoomMenu';
import { RoomNotice } from './RoomNotice';
import { roomViewOf } from './roomView';
import { useReplyAnnouncement } from './useReplyAnnouncement';
import { Wallpaper } from './Wallpaper';

/** With less height than this, as above a keyboard, the result card gives way to the messages. */
const ROOMY = 300;

export const ChatScreen = observer(function ChatScreen({
  route,
  navigation,
}: ScreenProps<'Chat'>): ReactElement {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const { account } = useStores();
  const conversation = useConversation(sessionId);
  const { session } = conversation;
  const [cited, setCited] = useState<Finding | null>(null);
  const [menuOpen, setMenuOpen] = useState(false);
  const [roomy, setRoomy] = useState(true);
  const hasLargeText = useLargeText();
  useReplyAnnouncement(conversation);

  const unopened = session !== null && session.status !== 'open';
  useEffect(() => {
    if (unopened) navigation.replace('RoomWaiting', { sessionId });
  }, [unopened, navigation, sessionId]);

  if (!session) {
    return (
      <Screen>
        <ConversationFallback conversation={conversation} />
      </Screen>
    );
  }

  const room = roomViewOf(session, account.userId);
  const pays = account.isMember && session.ownerId === account.userId;
  const openMenu = (): void => setMenuOpen(true);
  const controls = (
    <>
      {pays && <BalanceButton compact />}
      {room && (
        <IconButton
          icon="more-horizontal"
          label={t('chat.room.menu')}
          onPress={openMenu}
          style={styles.menu}
        />
      )}
    </>
  );

  const disclaimer = (
    <Text variant="small" color="quiet" align="center" style={styles.disclaimer}>
      {t('common.disclaimer')}
    </Text>
  );

  return (
    <Screen ground="card" scroll={false} title={<ChatTitle session={session} room={room} />} right={controls}>
      <Deferred>
        <View
          style={styles.wall}
          onLayout={({ nativeEvent }) => setRoomy(nativeEvent.layout.height >= ROOMY)}
        >
          <Wallpaper />
          {roomy && !conversation.endsInCare && session.facts && (
            <ResultCard session={session} facts={session.facts} />
          )}
          <MessageList conversation={conversation} session={session} onCitation={setCited}>
            {room && <RoomNotice room={room} onMenu={openMenu} />}
            {hasLargeText && !conversation.endsInCare && disclaimer}
          </MessageList>
        </View>
        <Composer session={session} room={room} outbox={conversation.outbox} />
        {!hasLargeText && disclaimer}
        <EvidenceSheet finding={cited} facts={session.facts} onClose={() => setCited(null)} />
      </Deferred>
      {room && menuOpen && <RoomMenu sessionId={sessionId} room={room} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  wall: { flex: 1 },
  menu: { marginRight: -8 },
  disclaimer: { paddingHorizontal: spacing.gap, paddingBottom: spacing.sm },
});
