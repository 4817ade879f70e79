import type { ReactElement } from 'react';
import { View } from 'react-native';

export function TellerPickerScreen(): ReactElement {
  return <View />;
}
