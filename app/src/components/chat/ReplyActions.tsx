import type { Session } from '@dalmasil/contract';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shareText } from '../../helpers/shareText';
import type { LiveMessage } from '../../store/conversation/Transcript';
import { useStores } from '../../store/StoreProvider';
import { IconButton } from '../ui';
import { plainText } from './markdownBlocks';
import { ReportButton } from './ReportButton';

export function ReplyActions({ session, message }: { session: Session; message: LiveMessage }): ReactElement {
  const { t } = useTranslation();
  const { snackbar } = useStores();

  function labelledText(): string {
    return `${plainText(message.text)}\n\n${t('chat.signature', { teller: t(`tellers.${session.tellerId}.name`) })}`;
  }

  async function copy(): Promise<void> {
    await setStringAsync(labelledText());
    snackbar.show(t('common.copied'));
  }

  async function share(): Promise<void> {
    if (!(await shareText(labelledText()))) await copy();
  }

  return (
    <View style={styles.actions}>
      <IconButton icon="copy" size={16} color="quiet" label={t('common.copy')} onPress={copy} />
      <IconButton icon="share" size={16} color="quiet" label={t('chat.shareReply')} onPress={share} />
      <ReportButton sessionId={session.id} messageId={message.id} />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
