import { REPORT_REASONS, type ReportReason } from '@dalmasil/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../helpers/errorText';
import { useStores } from '../../store/StoreProvider';
import { IconButton, ListRow, Sheet, Text } from '../ui';

interface ReportButtonProps {
  sessionId: string;
  messageId: string;
}

export function ReportButton({ sessionId, messageId }: ReportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { conversations, snackbar } = useStores();
  const [asking, setAsking] = useState(false);

  async function report(reason: ReportReason): Promise<void> {
    setAsking(false);
    const sending = conversations.report(sessionId, messageId, reason);
    snackbar.show(await sending.then(() => t('chat.report.sent'), errorText));
  }

  return (
    <>
      <IconButton
        icon="flag"
        size={16}
        color="quiet"
        label={t('chat.report.action')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet visible title={t('chat.report.title')} onClose={() => setAsking(false)}>
          <Text color="quiet">{t('chat.report.message')}</Text>
          <View>
            {REPORT_REASONS.map((reason) => (
              <ListRow
                key={reason}
                title={t(`chat.report.reasons.${reason}`)}
                onPress={() => report(reason)}
                style={styles.reason}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ reason: { paddingHorizontal: 0 } });
