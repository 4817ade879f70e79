import type { Session } from '@dalmasil/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportButton } from '../../components/chat/ReportButton';
import { Text } from '../../components/ui';
import { makeStyles } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';
import { AVATAR_SIZE, Bubble } from './Bubble';

interface PersonBubbleProps {
  session: Session;
  message: { id: string; text: string; aside: boolean };
  /** The user, if left out. */
  senderId?: string;
}

export const PersonBubble = observer(function PersonBubble({
  session,
  message,
  senderId,
}: PersonBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useStores().account;
  const authorId = senderId ?? userId;
  const name = session.names[authorId === session.ownerId ? 0 : 1] ?? t('chat.room.formerPartner');
  const label = message.aside ? t('chat.room.asideFrom', { name }) : name;
  const words = <Text selectable>{message.text}</Text>;

  if (!session.room || authorId === userId) {
    return (
      <Bubble from="own" name={session.room ? label : undefined}>
        {words}
      </Bubble>
    );
  }
  const initial = (
    <View aria-hidden style={styles.initial}>
      <Text variant="strong" color="success" maxFontSizeMultiplier={1}>
        {Array.from(name)[0]}
      </Text>
    </View>
  );
  return (
    <Bubble
      from="partner"
      name={label}
      avatar={initial}
      beside={<ReportButton sessionId={session.id} messageId={message.id} />}
    >
      {words}
    </Bubble>
  );
});

const useStyles = makeStyles(({ colors, radius }) => ({
  initial: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.successTint,
  },
}));
