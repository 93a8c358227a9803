import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import type {
  WidgetConfigurationScreenProps,
  WidgetInfo,
  WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { preferencesSchema } from '../../libs/common/models/settings';
import type {
  WidgetScene,
  WidgetSize,
  WidgetStyle,
} from '../../libs/common/models/widget';
import type { Services } from '../../libs/common/services/services';
import { faceAt } from '../../libs/core/widgets/face';
import { createLocale } from '../../libs/localization/locale';
import { makeWidgetData } from '../../libs/redux/selectors/widgets';
import { Configuration } from './Configuration/Configuration';
import { createShelf } from './shelf';
import { WidgetView } from './WidgetView';

/** By the provider's class name, in android/app/src/main/java/app/daymoon/widget. */
const SIZES: Record<string, WidgetSize> = {
  SmallWidget: 'small',
  MediumWidget: 'medium',
};

/** Everything that Android asks of the widgets. None of it needs the app or its store. */
export function createAndroidWidgets({
  files,
  system,
  views,
}: Pick<Services, 'files' | 'system' | 'views'>) {
  const shelf = createShelf(files);

  async function loadContent() {
    const stored = await shelf.loadData();
    const region = system.region();
    const at = { now: system.now(), zone: region.zone };
    if (stored) {
      return { data: stored, face: faceAt(stored, at) };
    }
    // There may well be events, so this must not say that there are none.
    const { accent } = preferencesSchema.parse({});
    const locale = createLocale(region);
    const data = makeWidgetData(
      { events: [], categories: [], accent, locale },
      at,
    );
    return { data, face: { rows: [], message: data.expiredText } };
  }

  // The content is read last, so that a slow task can't draw over newer data.
  const loadScene = async (widget: WidgetInfo): Promise<WidgetScene> => ({
    size: SIZES[widget.widgetName],
    look: await shelf.loadStyle(widget.widgetId),
    ...(await loadContent()),
  });

  const draw = async (widget: WidgetInfo) => (
    <WidgetView
      {...await loadScene(widget)}
      height={widget.height}
      fontScale={PixelRatio.getFontScale()}
    />
  );

  async function handleTask(task: WidgetTaskHandlerProps) {
    if (task.widgetAction === 'WIDGET_DELETED') {
      await shelf.forgetStyle(task.widgetInfo.widgetId);
    } else {
      task.renderWidget(await draw(task.widgetInfo));
    }
  }

  function ConfigurationScreen(props: WidgetConfigurationScreenProps) {
    const { widgetInfo, renderWidget, setResult } = props;
    const [scene, setScene] = useState<WidgetScene>();

    useEffect(() => {
      loadScene(widgetInfo).then(setScene);
    }, [widgetInfo]);

    async function save(look: WidgetStyle) {
      await shelf.saveStyle(widgetInfo.widgetId, look);
      // Android sends no update after a configuration.
      renderWidget(await draw(widgetInfo));
      setResult('ok');
    }

    return (
      <>
        {scene && (
          <Configuration
            scene={scene}
            views={views}
            onSave={save}
            onCancel={() => setResult('cancel')}
          />
        )}
      </>
    );
  }

  return {
    names: Object.keys(SIZES),
    save: shelf.saveData,
    draw,
    handleTask,
    ConfigurationScreen,
  };
}
