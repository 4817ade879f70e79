import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ListRow, Notice, Sheet, Text } from '../../components/ui';
import { useAttempt } from '../../helpers/hooks/useAttempt';
import type { AppNavigation } from '../../navigation/types';
import { useStores } from '../../store/StoreProvider';
import { PartnerLimit } from './PartnerLimit';
import type { RoomView } from './roomView';

interface RoomMenuProps {
  sessionId: string;
  room: RoomView;
  onClose: () => void;
}

/** The confirmation takes over the same sheet, since iOS can't open one modal while another closes. */
export function RoomMenu({ sessionId, room, onClose }: RoomMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { conversations } = useStores();
  const [confirming, setConfirming] = useState(false);
  const { run, busy, failure } = useAttempt();
  const exit = room.isInviter ? 'delete' : 'leave';

  async function leave(): Promise<void> {
    await conversations.remove(sessionId);
    navigation.popToTop();
  }

  if (confirming) {
    return (
      <Sheet visible title={t(`chat.room.${exit}.title`)} onClose={onClose}>
        <Text color="quiet">{t(`chat.room.${exit}.message`)}</Text>
        {failure ? <Notice tone="danger" message={failure} /> : null}
        <Button
          variant="danger"
          label={t(`chat.room.${exit}.confirm`)}
          busy={busy}
          onPress={() => run(leave)}
        />
        <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={t('chat.room.menu')} onClose={onClose}>
      {room.isInviter && room.presence !== 'alone' && (
        <PartnerLimit sessionId={sessionId} room={room} onSaved={onClose} />
      )}
      <ListRow
        danger
        icon={room.isInviter ? 'trash-2' : 'log-out'}
        title={t(`chat.room.${exit}.action`)}
        onPress={() => setConfirming(true)}
        style={styles.row}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
