import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProfilesScreen(): ReactElement {
  return <View />;
}
