import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { ApiClient } from '../services/api/ApiClient';
import type { AppServices } from '../services/AppServices';
import type { WidgetService } from '../services/WidgetService';
import type { WidgetFace } from './face';
import { FortuneWidget } from './FortuneWidget';

const TASK = 'refresh-widget';
/** The systems take no time of day, only a least interval. A run with nothing due makes no request. */
const INTERVAL_MINUTES = 30;

export type ApiAccess = Pick<AppServices, 'apiUrl' | 'fetch' | 'vault'>;

/** A platform's side of the widget. */
export interface WidgetSurface extends Pick<WidgetService, 'pin'> {
  draw(face: WidgetFace): void | Promise<void>;
  /** Starts answering the system, where it asks for a widget's picture by itself. */
  serve?(widget: FortuneWidget): void;
}

/** Call it while the bundle loads, since the system may have started the app only to run these tasks. */
export function startWidget(surface: WidgetSurface, access: ApiAccess): WidgetService {
  const widget = new FortuneWidget(surface.draw, new ApiClient(access), access.vault, () => new Date());
  surface.serve?.(widget);
  defineTask(TASK, () =>
    widget.refresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
  return { update: (change) => widget.update(change), pin: surface.pin };
}
