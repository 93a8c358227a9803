import type { WidgetData } from '../models/widget';

export interface WidgetHost {
  /** Stores the data where widgets read it without the app, and redraws them all. */
  publish(data: WidgetData): Promise<void>;
}
