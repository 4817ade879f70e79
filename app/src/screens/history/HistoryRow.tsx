import type { SessionSummary } from '@dalmasil/contract';
import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SessionRow } from '../../components/history/SessionRow';
import { titleOf } from '../../components/history/sessionWords';
import { Icon, IconButton, Text, Touchable } from '../../components/ui';
import { makeStyles } from '../../constants/theme';
import { useOpenSession } from '../../navigation/useOpenSession';
import { useStores } from '../../store/StoreProvider';
import type { Entry } from './entries';

interface HistoryRowProps extends Entry {
  /** Shows the delete button without a swipe. */
  editing: boolean;
  onSwipe: (row: SwipeableMethods | null) => void;
  onDelete: (session: SessionSummary) => void;
}

export const HistoryRow = observer(function HistoryRow({
  session,
  heading,
  endsGroup,
  timeFormat,
  editing,
  onSwipe,
  onDelete,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { account, connectivity } = useStores();
  const openSession = useOpenSession();
  const swipeable = useRef<SwipeableMethods>(null);
  // A swipe with a mouse ends in a click on the row.
  const swiped = useRef(false);

  const { online } = connectivity;
  const title = titleOf(session, account.userId);
  const owns = session.ownerId === account.userId;
  const icon = owns ? 'trash-2' : 'log-out';
  const label = t(owns ? 'common.delete' : 'history.leave');

  function remove(): void {
    swipeable.current?.close();
    onDelete(session);
  }

  function startSwipe(): void {
    swiped.current = true;
    onSwipe(swipeable.current);
  }

  const swipeAction = (
    <Touchable aria-hidden tabIndex={-1} onPress={remove} style={styles.action}>
      <Icon name={icon} color="onDanger" />
      <Text variant="label" color="onDanger">
        {label}
      </Text>
    </Touchable>
  );

  return (
    <>
      {heading ? (
        <Text role="heading" aria-level={2} variant="caption" color="quiet" style={styles.heading}>
          {heading}
        </Text>
      ) : null}
      <Swipeable
        ref={swipeable}
        enabled={online && !editing}
        overshootRight={false}
        renderRightActions={() => swipeAction}
        onSwipeableOpenStartDrag={startSwipe}
        onSwipeableClose={() => (swiped.current = false)}
        containerStyle={[heading !== undefined && styles.first, endsGroup && styles.last]}
        childrenContainerStyle={styles.face}
      >
        <SessionRow
          session={session}
          title={title}
          time={dayjs(session.updatedAt).format(timeFormat)}
          accessibilityActions={online ? [{ name: 'delete', label }] : []}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && remove()}
          onPress={() => swiped.current || openSession(session, 'chat')}
          style={styles.row}
        />
        {editing && (
          <IconButton
            icon={icon}
            size={20}
            color="danger"
            label={t(owns ? 'history.deleteRow' : 'history.leaveRow', { title })}
            disabled={!online}
            onPress={remove}
            style={styles.button}
          />
        )}
      </Swipeable>
    </>
  );
});

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm, paddingTop: spacing.xs },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.gap,
  },
  face: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  row: { flex: 1 },
  button: { marginLeft: -spacing.sm, marginRight: spacing.xs },
  action: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.danger,
  },
}));
