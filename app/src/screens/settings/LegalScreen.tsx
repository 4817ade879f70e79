import type { ReactElement } from 'react';
import { View } from 'react-native';

export function LegalScreen(): ReactElement {
  return <View />;
}
