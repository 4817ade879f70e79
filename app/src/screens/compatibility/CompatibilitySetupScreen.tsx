import type { ReactElement } from 'react';
import { View } from 'react-native';

export function CompatibilitySetupScreen(): ReactElement {
  return <View />;
}
