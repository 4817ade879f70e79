import { LIMITS } from '@dalmasil/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, ListRow, Notice, Text } from '../../components/ui';
import { makeStyles } from '../../constants/theme';
import { useAttempt } from '../../helpers/hooks/useAttempt';
import { useStores } from '../../store/StoreProvider';
import type { RoomView } from './roomView';

interface PartnerLimitProps {
  sessionId: string;
  room: RoomView;
  onSaved: () => void;
}

export function PartnerLimit({ sessionId, room, onSaved }: PartnerLimitProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { conversations } = useStores();
  const [limit, setLimit] = useState(room.questionLimit);
  const { run, busy, failure } = useAttempt();

  async function save(): Promise<void> {
    await conversations.limitPartner(sessionId, limit);
    onSaved();
  }

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        size={18}
        label={t('chat.room.limit.fewer')}
        disabled={limit <= room.questionsUsed}
        onPress={() => setLimit(limit - 1)}
      />
      <Text aria-live="polite" variant="subtitle" align="center" style={styles.count}>
        {limit}
      </Text>
      <IconButton
        icon="plus"
        size={18}
        label={t('chat.room.limit.more')}
        disabled={limit >= LIMITS.maxPartnerQuestions}
        onPress={() => setLimit(limit + 1)}
      />
    </View>
  );
  return (
    <>
      <ListRow
        title={t('chat.room.limit.title', { name: room.otherName })}
        subtitle={t('chat.room.limit.used', { used: room.questionsUsed, limit })}
        right={stepper}
        style={styles.row}
      />
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <Button
        compact
        label={t('common.save')}
        busy={busy}
        disabled={limit === room.questionLimit}
        onPress={() => run(save)}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  row: { paddingHorizontal: 0 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.input,
  },
  count: { minWidth: 30 },
}));
