import type { JSX } from 'react';
import {
  getWidgetInfo,
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestWidgetUpdateById,
  type WidgetConfigurationScreen,
  type WidgetInfo,
  type WidgetTaskHandler,
} from 'react-native-android-widget';
import type { WidgetData } from '../common/models/widget';
import type { WidgetHost } from '../common/services/widgets';

export interface AndroidWidgets {
  /** The providers' class names. */
  names: string[];
  save(data: WidgetData): Promise<void>;
  draw(widget: WidgetInfo): Promise<JSX.Element>;
  handleTask: WidgetTaskHandler;
  ConfigurationScreen: WidgetConfigurationScreen;
}

/** Call it as the bundle loads: Android starts the handlers without the app. */
export function connectAndroidWidgets(widgets: AndroidWidgets): WidgetHost {
  registerWidgetTaskHandler(widgets.handleTask);
  registerWidgetConfigurationScreen(widgets.ConfigurationScreen);

  // By id, since `requestWidgetUpdate` neither waits for a drawing nor reports its error.
  async function redraw() {
    const placed = await Promise.all(widgets.names.map(getWidgetInfo));
    await Promise.all(
      placed.flat().map(({ widgetName, widgetId }) =>
        requestWidgetUpdateById({
          widgetName,
          widgetId,
          renderWidget: widgets.draw,
        }),
      ),
    );
  }

  return { publish: data => widgets.save(data).finally(redraw) };
}
