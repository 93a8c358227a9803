import { type TurboModule, TurboModuleRegistry } from 'react-native';
import type { WidgetHost } from '../common/services/widgets';

/** ios/Daymoon/Widgets/WidgetPublisher.swift */
interface WidgetPublisher extends TurboModule {
  publish(json: string): Promise<void>;
}

export function createIosWidgets(): WidgetHost {
  return {
    async publish(data) {
      await TurboModuleRegistry.getEnforcing<WidgetPublisher>(
        'WidgetPublisher',
      ).publish(JSON.stringify(data));
    },
  };
}
