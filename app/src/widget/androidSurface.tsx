import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { AndroidWidgetView } from './AndroidWidgetView';
import type { WidgetSurface } from './deviceWidget';
import type { WidgetFace } from './face';
import { LOOK } from './look';
import { ANDROID_WIDGETS } from './names';

function picturesOf(face: WidgetFace, widgetName: string): WidgetRepresentation {
  const size = widgetName === ANDROID_WIDGETS.small ? 'small' : 'wide';
  return {
    light: <AndroidWidgetView face={face} size={size} ink={LOOK.light} />,
    dark: <AndroidWidgetView face={face} size={size} ink={LOOK.dark} />,
  };
}

export const androidSurface: WidgetSurface = {
  async draw(face) {
    for (const widgetName of Object.values(ANDROID_WIDGETS)) {
      await requestWidgetUpdate({ widgetName, renderWidget: () => picturesOf(face, widgetName) });
    }
  },

  serve(widget) {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      // The last entry goes up first, and stays if there is no network.
      renderWidget(picturesOf(await widget.face(), widgetInfo.widgetName));
      await widget.refresh().catch(() => null);
    });
  },

  pin: (size) => requestPinWidget({ widgetName: ANDROID_WIDGETS[size] }),
};
