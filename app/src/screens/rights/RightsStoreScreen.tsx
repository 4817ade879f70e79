import type { ReactElement } from 'react';
import { View } from 'react-native';

export function RightsStoreScreen(): ReactElement {
  return <View />;
}
