import type { ReactElement } from 'react';
import { View } from 'react-native';

export function LedgerScreen(): ReactElement {
  return <View />;
}
