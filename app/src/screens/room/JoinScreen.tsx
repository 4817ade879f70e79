import type { ReactElement } from 'react';
import { View } from 'react-native';

export function JoinScreen(): ReactElement {
  return <View />;
}
