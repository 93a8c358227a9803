import type { Services } from '../common/services/services';
import { archiver } from './archiver';
import { createCalendar } from './calendar';
import { documents } from './documents';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { createKeyVault } from './keys';
import { links } from './links';
import { createNetwork } from './network';
import { createRecorder } from './recorder';
import { createReminders } from './reminders';
import { share } from './share';
import { createStorage } from './storage';
import { system } from './system';
import { views } from './views/views';

/** The entry adds the AI clients and the widgets, which come from other layers. */
export const createDeviceServices = (): Omit<Services, 'ai' | 'widgets'> => ({
  system,
  links,
  haptics,
  views,
  storage: createStorage(),
  files,
  archiver,
  documents,
  share,
  images,
  reminders: createReminders(),
  calendar: createCalendar(),
  keys: createKeyVault(),
  network: createNetwork(),
  recorder: createRecorder(),
});
