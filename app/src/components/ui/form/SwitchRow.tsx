import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { makeStyles } from '../../../constants/theme';
import { useGlide } from '../basics/motion';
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
  const place = value ? TRAVEL : 0;
  const translateX = useGlide(place, place, { duration: 150 });

  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, value && styles.on]}>
          <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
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
