import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EventPrefill } from './models/event';
import type { PickedFile } from './services/files';

export type TabRoutes = {
  Home: undefined;
  Assistant: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  NotificationRequest: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Detail: { id: string };
  /** Edits `id`, or starts a new event from `prefill`. */
  Editor: { id?: string; prefill?: EventPrefill } | undefined;
  OnThisDay: undefined;
  Language: undefined;
  Categories: undefined;
  Occasions: undefined;
  ReminderCheck: undefined;
  CalendarImport: { file: PickedFile };
  WidgetGuide: undefined;
  AiProvider: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
