import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { makeStyles } from '../../../constants/theme';
import { ListRow, type ListRowProps } from '../layout/ListRow';

const THUMB = 24;
const TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. React Native's own is too small a target, and can't stand inside another. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, value && styles.on]}>
          <Animated.View style={[styles.thumb, sliding]} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.quiet },
  on: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB,
    height: THUMB,
    marginRight: TRAVEL,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
}));
