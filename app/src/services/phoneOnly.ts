/* eslint-disable @typescript-eslint/no-require-imports --
   These modules fail on import where their native side is missing, and `import()` would be too late:
   a background launch looks for its tasks as soon as the bundle has run. */
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import type { ApiAccess } from '../widget/deviceWidget';
import type { PushService } from './PushService';
import type { WidgetService } from './WidgetService';

export function loadPush(): PushService | null {
  return Platform.OS === 'web' ? null : (require('./localPush') as typeof import('./localPush')).localPush;
}

/** Null in the browser and in Expo Go, which have no widgets. */
export function loadWidget(access: ApiAccess): WidgetService | null {
  if (Platform.OS !== 'web' && !isRunningInExpoGo()) {
    const surface =
      Platform.OS === 'ios'
        ? (require('../widget/iosSurface') as typeof import('../widget/iosSurface')).iosSurface
        : (require('../widget/androidSurface') as typeof import('../widget/androidSurface')).androidSurface;
    const { startWidget } = require('../widget/deviceWidget') as typeof import('../widget/deviceWidget');
    return startWidget(surface, access);
  }
  return null;
}
