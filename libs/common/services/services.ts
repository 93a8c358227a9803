import type { AiClients, KeyVault, Network, Recorder } from './ai';
import type { Archiver, DocumentPicker, FileStore, ShareSheet } from './files';
import type { Images } from './images';
import type { PhoneCalendar } from './phoneCalendar';
import type { ReminderScheduler } from './reminders';
import type { KeyValueStore } from './storage';
import type { Haptics, Links, System } from './system';
import type { Views } from './views';
import type { WidgetHost } from './widgets';

/** Everything outside the app. An entry point builds it and hands it in. */
export interface Services {
  system: System;
  links: Links;
  haptics: Haptics;
  views: Views;
  storage: KeyValueStore;
  files: FileStore;
  archiver: Archiver;
  documents: DocumentPicker;
  share: ShareSheet;
  images: Images;
  reminders: ReminderScheduler;
  calendar: PhoneCalendar;
  widgets: WidgetHost;
  ai: AiClients;
  keys: KeyVault;
  network: Network;
  recorder: Recorder;
}
