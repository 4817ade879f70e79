import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button, ListRow, Notice, SwitchRow } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';
import { onClock, TimePicker } from './TimePicker';

export const MorningNotificationRow = observer(function MorningNotificationRow(): ReactElement {
  const { t } = useTranslation();
  const { morning, preferences } = useStores();
  const [picking, setPicking] = useState(false);
  const title = t('widget.morning.title');

  if (!morning) return <ListRow icon="bell-off" title={title} subtitle={t('widget.morning.needsApp')} />;
  return (
    <>
      <SwitchRow
        icon="bell"
        title={title}
        subtitle={t('widget.morning.hint')}
        value={preferences.morningOn}
        onChange={(on) => (on ? morning.switchOn() : morning.switchOff())}
      />
      {morning.obstacle && (
        <View style={styles.obstacle}>
          <Notice tone="warning" message={t(`widget.morning.${morning.obstacle}`)} />
          {morning.obstacle === 'refused' && (
            <Button
              compact
              variant="tinted"
              label={t('widget.morning.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </View>
      )}
      {preferences.morningOn && (
        <ListRow
          icon="clock"
          title={t('widget.morning.time')}
          subtitle={onClock(preferences.morningTime).format('LT')}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <TimePicker
          initial={preferences.morningTime}
          onPick={(morningTime) => preferences.update({ morningTime })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  obstacle: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
});
