import type { ReactElement } from 'react';
import { View } from 'react-native';

export function WidgetGuideScreen(): ReactElement {
  return <View />;
}
