import type { ReactElement } from 'react';
import { View } from 'react-native';

export function FaceScreen(): ReactElement {
  return <View />;
}
