import type { ReactElement } from 'react';
import { View } from 'react-native';

export function TarotResultScreen(): ReactElement {
  return <View />;
}
