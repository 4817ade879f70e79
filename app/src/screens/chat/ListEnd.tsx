import type { Session } from '@dalmasil/contract';
import { observer } from 'mobx-react-lite';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Setback } from '../../components/chat/Setback';
import { Typing } from '../../components/chat/Typing';
import { Button, Chip, Deferred, TellerAvatar } from '../../components/ui';
import { spacing } from '../../constants/theme';
import type { Conversation } from '../../store/conversation/Conversation';
import { useStores } from '../../store/StoreProvider';
import { AVATAR_SIZE, Bubble } from './Bubble';
import { PersonBubble } from './PersonBubble';
import { useAsking } from './useAsking';

interface ListEndProps {
  conversation: Conversation;
  session: Session;
}

/** What follows the stored messages: those on their way to the server, or else questions to ask next. */
export const ListEnd = observer(function ListEnd({
  conversation,
  session,
}: ListEndProps): ReactElement | null {
  const { t } = useTranslation();
  const { online } = useStores().connectivity;
  const { ask } = useAsking(session);
  const { outbox, messages } = conversation;

  if (outbox.pending.length === 0) {
    const suggestions = messages.at(-1)?.info.suggestions ?? [];
    if (suggestions.length === 0) return null;
    return (
      <View role="group" aria-label={t('chat.suggestions')} style={styles.suggestions}>
        {suggestions.map((text) => (
          <Chip
            key={text}
            variant="outlined"
            label={text}
            disabled={!online}
            onPress={() => ask(() => outbox.send(text))}
          />
        ))}
      </View>
    );
  }

  const avatar = <TellerAvatar tellerId={session.tellerId} size={AVATAR_SIZE} />;
  return (
    <View style={styles.pending}>
      {outbox.pending.map((message) => (
        <Fragment key={message.id}>
          <PersonBubble session={session} message={message} />
          {message.unanswered && (
            <Bubble from="teller" avatar={avatar}>
              <Setback title={t('chat.unanswered.title')} message={t('chat.unanswered.message')}>
                <Button
                  compact
                  variant="tinted"
                  icon="refresh-cw"
                  label={t('chat.unanswered.resend')}
                  disabled={!online}
                  onPress={() => ask(() => outbox.resend(message))}
                />
                <Button
                  compact
                  variant="plain"
                  label={t('chat.unanswered.edit')}
                  onPress={() => outbox.takeBack(message)}
                />
              </Setback>
            </Bubble>
          )}
          {!message.unanswered && !message.aside && (
            <Deferred>
              <Bubble from="teller" avatar={avatar}>
                <Typing label={t('chat.typing', { teller: t(`tellers.${session.tellerId}.name`) })} />
              </Bubble>
            </Deferred>
          )}
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  suggestions: { alignItems: 'flex-end', paddingLeft: spacing.xxl, paddingBottom: spacing.xs },
  pending: { gap: spacing.gap, paddingBottom: spacing.gap },
});
