import type { Session } from '@dalmasil/contract';
import type { Finding } from '@dalmasil/saju/types';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocalized } from '../../locales';
import type { LiveMessage } from '../../store/conversation/Transcript';
import { Chip } from '../ui';
import { FailedReply } from './FailedReply';
import { HelpLines } from './HelpLines';
import { Markdown } from './Markdown';
import { Typing } from './Typing';

interface ReplyProps {
  session: Session;
  message: LiveMessage;
  /** It waits for an earlier reply to end. */
  queued?: boolean;
  onCitation?: (finding: Finding) => void;
}

/** A teller's message at any point of its life. Only this redraws as words arrive. */
export const Reply = observer(function Reply({
  session,
  message,
  queued,
  onCitation,
}: ReplyProps): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const { status, kind, citations } = message.info;

  if (status === 'failed') return <FailedReply session={session} message={message} />;
  if (!message.text) {
    const teller = t(`tellers.${session.tellerId}.name`);
    return <Typing label={queued ? t('chat.queued') : t('chat.typing', { teller })} />;
  }
  return (
    <View aria-busy={status === 'streaming'} style={styles.reply}>
      <Markdown text={message.text} streaming={status === 'streaming'} />
      {citations.length > 0 && (
        <View style={styles.citations}>
          {citations.map((finding) => (
            <Chip
              key={finding.id}
              icon="link-2"
              label={localized(finding.label)}
              aria-label={t('chat.evidence', { label: localized(finding.label) })}
              onPress={onCitation && (() => onCitation(finding))}
            />
          ))}
        </View>
      )}
      {kind === 'care' && <HelpLines />}
    </View>
  );
});

const styles = StyleSheet.create({
  reply: { gap: spacing.sm },
  citations: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
