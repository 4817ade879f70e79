import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SajuResultScreen(): ReactElement {
  return <View />;
}
