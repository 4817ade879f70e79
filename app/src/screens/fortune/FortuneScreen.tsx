import type { ReactElement } from 'react';
import { View } from 'react-native';

export function FortuneScreen(): ReactElement {
  return <View />;
}
