import type { ReactElement } from 'react';
import { View } from 'react-native';

export function RoomWaitingScreen(): ReactElement {
  return <View />;
}
