import type { ReactElement } from 'react';
import { View } from 'react-native';

export function CompatibilityResultScreen(): ReactElement {
  return <View />;
}
