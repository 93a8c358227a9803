import type { Services } from '../libs/common/services/services';
import { createAiStandIn } from './standIns/ai';
import { createArchiverStandIn } from './standIns/archiver';
import { chooseFile, download, openFileBacking } from './standIns/browserFiles';
import { browserImageTools } from './standIns/browserImages';
import { createBrowserNetwork } from './standIns/browserNetwork';
import { browserStorageBackend } from './standIns/browserStorage';
import { createBrowserSystem } from './standIns/browserSystem';
import { createCalendarStandIn } from './standIns/calendar';
import { createDocumentsStandIn } from './standIns/documents';
import { createFilesStandIn } from './standIns/files';
import { createHapticsStandIn } from './standIns/haptics';
import { createImagesStandIn } from './standIns/images';
import { createKeysStandIn } from './standIns/keys';
import { createLinksStandIn } from './standIns/links';
import { createRecorderStandIn } from './standIns/recorder';
import { createRemindersStandIn } from './standIns/reminders';
import { createShareStandIn } from './standIns/share';
import { createStorageStandIn } from './standIns/storage';
import { createWidgetsStandIn } from './standIns/widgets';
import { createBrowserViews } from './views/views';

const ALARM_CHECK_MS = 500;

export async function createPreviewServices() {
  const system = createBrowserSystem();
  const files = createFilesStandIn(await openFileBacking());
  const reminders = createRemindersStandIn(system, localStorage);
  setInterval(reminders.deliverDue, ALARM_CHECK_MS);

  return {
    system,
    // `/?link=daymoon://event/<id>` starts the app as a tapped widget does.
    links: createLinksStandIn(new URLSearchParams(location.search).get('link')),
    haptics: createHapticsStandIn(),
    views: createBrowserViews(files),
    storage: createStorageStandIn(browserStorageBackend()),
    files,
    archiver: createArchiverStandIn(files),
    documents: createDocumentsStandIn(files, chooseFile),
    share: createShareStandIn(files, download),
    images: createImagesStandIn(files, browserImageTools),
    reminders,
    calendar: createCalendarStandIn(localStorage),
    widgets: createWidgetsStandIn(),
    ai: createAiStandIn(),
    keys: createKeysStandIn(sessionStorage),
    network: createBrowserNetwork(),
    recorder: createRecorderStandIn(files),
  } satisfies Services;
}

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;
