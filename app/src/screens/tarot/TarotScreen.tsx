import type { ReactElement } from 'react';
import { View } from 'react-native';

export function TarotScreen(): ReactElement {
  return <View />;
}
