import type { ReactElement } from 'react';
import { View } from 'react-native';

export function FaceResultScreen(): ReactElement {
  return <View />;
}
