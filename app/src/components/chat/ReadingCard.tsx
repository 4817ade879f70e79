import type { Finding } from '@dalmasil/saju/types';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import type { Conversation } from '../../store/conversation/Conversation';
import { useStores } from '../../store/StoreProvider';
import { Card, TellerAvatar, Text } from '../ui';
import { Reply } from './Reply';
import { ReplyActions } from './ReplyActions';
import { Typing } from './Typing';

interface ReadingCardProps {
  conversation: Conversation;
  onCitation?: (finding: Finding) => void;
}

/** A conversation's opening reading, as it streams and afterwards. */
export const ReadingCard = observer(function ReadingCard({
  conversation,
  onCitation,
}: ReadingCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { online } = useStores().connectivity;
  const { session, opening } = conversation;

  if (!session) return null;
  const teller = t(`tellers.${session.tellerId}.name`);
  return (
    <Card>
      <View style={styles.head}>
        <TellerAvatar tellerId={session.tellerId} size={36} />
        <Text role="heading" aria-level={2} variant="heading" style={styles.grow}>
          {t('chat.readingBy', { teller })}
        </Text>
      </View>
      {opening ? (
        <Reply session={session} message={opening} onCitation={onCitation} />
      ) : (
        <Typing label={t(online ? 'common.loading' : 'chat.states.offline.message')} />
      )}
      {opening && opening.info.status !== 'failed' && (
        <View style={styles.foot}>
          <Text variant="caption" color="quiet" style={styles.grow}>
            {t('common.aiLabel')}
          </Text>
          {opening.info.status === 'done' && <ReplyActions session={session} message={opening} />}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
  foot: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.gap,
  },
});
