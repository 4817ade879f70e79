import type { Session } from '@dalmasil/contract';
import type { Finding } from '@dalmasil/saju/types';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, View, type ViewStyle } from 'react-native';
import { Button, IconButton } from '../../components/ui';
import { makeStyles } from '../../constants/theme';
import { errorText } from '../../helpers/errorText';
import type { Conversation } from '../../store/conversation/Conversation';
import { useStores } from '../../store/StoreProvider';
import { ListEnd } from './ListEnd';
import { MessageRow } from './MessageRow';
import { useReadingPlace } from './useReadingPlace';

/** The list keeps the reader's place itself, and the browser must not do it a second time. */
const NO_ANCHORING = Platform.OS === 'web' && ({ overflowAnchor: 'none' } as ViewStyle);

interface MessageListProps {
  conversation: Conversation;
  session: Session;
  onCitation: (finding: Finding) => void;
  /** Notes that follow the last message. */
  children: ReactNode;
}

export const MessageList = observer(function MessageList({
  conversation,
  session,
  onCitation,
  children,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { connectivity, snackbar } = useStores();
  const { messages, hasOlder, outbox } = conversation;
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const { underWay } = conversation.transcript;
  const lastSettledSeq = underWay.length > 0 ? underWay[0].info.seq - 1 : (newestFirst.at(0)?.info.seq ?? 0);
  const list = useRef<FlatList>(null);
  const { farFromEnd, onScroll, onHeight } = useReadingPlace(list, lastSettledSeq);
  const [paging, setPaging] = useState(false);

  const showLatest = useCallback(() => list.current?.scrollToOffset({ offset: 0, animated: false }), []);
  useEffect(
    () =>
      reaction(
        () => outbox.pending.at(-1)?.id,
        (justSent) => justSent && showLatest(),
      ),
    [outbox, showLatest],
  );

  async function loadOlder(): Promise<void> {
    if (paging || !hasOlder || !connectivity.online) return;
    setPaging(true);
    await conversation.loadOlder().catch((error: unknown) => snackbar.show(errorText(error)));
    setPaging(false);
  }

  const older = (
    <Button
      compact
      variant="plain"
      label={t('chat.loadOlder')}
      busy={paging}
      disabled={!connectivity.online}
      onPress={loadOlder}
    />
  );
  return (
    <View role="log" aria-label={t('chat.messages')} style={styles.frame}>
      <FlatList
        ref={list}
        inverted
        data={newestFirst}
        renderItem={({ item, index }) => (
          <MessageRow
            session={session}
            message={item}
            previous={newestFirst[index + 1]}
            queued={underWay.indexOf(item) > 0}
            onCitation={onCitation}
            onHeight={onHeight}
          />
        )}
        ListHeaderComponent={
          <>
            <ListEnd conversation={conversation} session={session} />
            {children}
          </>
        }
        ListFooterComponent={hasOlder ? older : null}
        onEndReached={loadOlder}
        onScroll={onScroll}
        scrollEventThrottle={16}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        windowSize={7}
        // Android's clipping loses rows of a list that is turned over by a transform.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        // A browser takes any scroll for a drag, also the one that follows a new message.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        style={NO_ANCHORING}
        contentContainerStyle={styles.content}
      />
      {farFromEnd && (
        <IconButton
          icon="chevron-down"
          label={t('chat.toLatest')}
          onPress={showLatest}
          style={styles.toLatest}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors, spacing }) => ({
  frame: { flex: 1 },
  content: { paddingHorizontal: spacing.gap, paddingBottom: spacing.xxl },
  toLatest: {
    position: 'absolute',
    right: spacing.gap,
    bottom: spacing.gap,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 2px 8px rgba(7, 12, 31, 0.16)',
  },
}));
