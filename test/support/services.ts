import { createAiStandIn } from '../../dev/standIns/ai';
import { createArchiverStandIn } from '../../dev/standIns/archiver';
import { createCalendarStandIn } from '../../dev/standIns/calendar';
import { createDocumentsStandIn } from '../../dev/standIns/documents';
import { createFilesStandIn } from '../../dev/standIns/files';
import { createHapticsStandIn } from '../../dev/standIns/haptics';
import { createImagesStandIn } from '../../dev/standIns/images';
import { createKeysStandIn } from '../../dev/standIns/keys';
import { createLinksStandIn } from '../../dev/standIns/links';
import { createNetworkStandIn } from '../../dev/standIns/network';
import { createRecorderStandIn } from '../../dev/standIns/recorder';
import { createRemindersStandIn } from '../../dev/standIns/reminders';
import { createShareStandIn } from '../../dev/standIns/share';
import { createStorageStandIn } from '../../dev/standIns/storage';
import { createSystemStandIn } from '../../dev/standIns/system';
import { createWidgetsStandIn } from '../../dev/standIns/widgets';
import type { Services } from '../../libs/common/services/services';
import type { Region } from '../../libs/common/services/system';
import { NOW } from './records';
import { createTestViews } from './views';

export interface TestPhone extends Partial<Region> {
  now?: number;
}

/** A phone that allows notifications, and whose clock moves only when told to. */
export function createTestServices({ now = NOW, ...region }: TestPhone = {}) {
  const system = createSystemStandIn(() => ({
    zone: 'UTC',
    uses24Hour: true,
    languageTags: ['en-GB'],
    ...region,
  }));
  system.setClock(now, true);
  const files = createFilesStandIn();
  const reminders = createRemindersStandIn(system);
  reminders.set({ permission: 'granted' });

  return {
    system,
    links: createLinksStandIn(),
    haptics: createHapticsStandIn(),
    views: createTestViews(files),
    storage: createStorageStandIn(),
    files,
    archiver: createArchiverStandIn(files),
    documents: createDocumentsStandIn(files),
    share: createShareStandIn(files),
    images: createImagesStandIn(files),
    reminders,
    calendar: createCalendarStandIn(),
    widgets: createWidgetsStandIn(),
    ai: createAiStandIn(),
    keys: createKeysStandIn(),
    network: createNetworkStandIn(),
    recorder: createRecorderStandIn(files),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
