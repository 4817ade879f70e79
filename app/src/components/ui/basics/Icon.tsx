import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Accent, type ColorName } from '../../../constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons only decorate: whatever holds one carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  size?: number;
  accent?: Accent;
}

export function IconTile({ name, size = 44, accent = 'purple' }: IconTileProps): ReactElement {
  const { tile, text } = useTheme().accents[accent];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor: tile }]}>
      <Feather aria-hidden name={name} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
