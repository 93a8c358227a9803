import {
  WIDGET_DATA_VERSION,
  type WidgetData,
  type WidgetStyle,
} from '../../libs/common/models/widget';
import type { FileStore } from '../../libs/common/services/files';

/**
 * What the widgets keep between runs: their data and each one's style. These
 * are files of their own, so a widget's task neither loads nor writes the
 * store, and the data is not held to the size of a stored row.
 */
export function createShelf(files: FileStore) {
  const dir = `${files.documentDir}/widgets`;
  const dataPath = `${dir}/data.json`;
  const stylePath = (widgetId: number) => `${dir}/style-${widgetId}`;
  // The app and the tasks share one runtime, so none reads a half-written file.
  let latest: WidgetData | null = null;

  async function write(path: string, text: string) {
    await files.makeDir(dir);
    await files.write(path, text, 'utf8');
  }

  async function readData(): Promise<WidgetData | null> {
    const data = JSON.parse(await files.read(dataPath, 'utf8'));
    return data.version === WIDGET_DATA_VERSION ? data : null;
  }

  return {
    saveData(data: WidgetData) {
      latest = data;
      return write(dataPath, JSON.stringify(data));
    },
    /** Null when it is missing, cut short or of another version. */
    async loadData() {
      if (!latest) {
        const read = await readData().catch(() => null);
        latest ??= read;
      }
      return latest;
    },
    saveStyle: (widgetId: number, style: WidgetStyle) =>
      write(stylePath(widgetId), style),
    /** A widget is drawn once before its style is chosen. */
    async loadStyle(widgetId: number): Promise<WidgetStyle> {
      const path = stylePath(widgetId);
      const stored = await files.read(path, 'utf8').catch(() => null);
      return stored === 'dark' ? 'dark' : 'light';
    },
    forgetStyle: (widgetId: number) => files.remove(stylePath(widgetId)),
  };
}
