import type { Region, System } from '../../libs/common/services/system';
import {
  createEmitter,
  createObservable,
  createRemembered,
  type Memory,
} from './observable';

/** How the stand-in phone differs from the machine that it runs on. */
export interface Overrides {
  clock: { ahead: number } | { stoppedAt: number };
  region: Partial<Region>;
  platform: System['platform'];
}

/** What the app has asked of the phone. */
interface Requests {
  rightToLeft: boolean;
  colorScheme: 'light' | 'dark' | null;
  splashHidden: boolean;
  settingsOpened: number;
}

export const SYSTEM_KEY = 'dev.system';

export function createSystemStandIn(hostRegion: () => Region, memory?: Memory) {
  const overrides = createRemembered<Overrides>(memory, SYSTEM_KEY, {
    clock: { ahead: 0 },
    region: {},
    platform: 'android',
  });
  const requests = createObservable<Requests>({
    rightToLeft: false,
    colorScheme: null,
    splashHidden: false,
    settingsOpened: 0,
  });
  const clockMoves = createEmitter();
  const resumes = createEmitter();
  const backgrounds = createEmitter();

  const override = (changes: Partial<Overrides>) =>
    overrides.set({ ...overrides.get(), ...changes });
  const note = (changes: Partial<Requests>) =>
    requests.set({ ...requests.get(), ...changes });
  const isStopped = () => 'stoppedAt' in overrides.get().clock;

  function now() {
    const { clock } = overrides.get();
    return 'stoppedAt' in clock ? clock.stoppedAt : Date.now() + clock.ahead;
  }

  function setClock(instant: number, stopped = isStopped()) {
    override({
      clock: stopped ? { stoppedAt: instant } : { ahead: instant - Date.now() },
    });
    clockMoves.emit();
    resumes.emit();
  }

  const system: Omit<System, 'platform'> = {
    now,
    region: () => ({ ...hostRegion(), ...overrides.get().region }),
    onResume: resumes.subscribe,
    onBackground: backgrounds.subscribe,
    setRightToLeft: rightToLeft => note({ rightToLeft }),
    setColorScheme: colorScheme => note({ colorScheme }),
    openAppSettings: async () =>
      note({ settingsOpened: requests.get().settingsOpened + 1 }),
    hideSplash: () => note({ splashHidden: true }),
  };

  // A phone's clock and region change outside the app, so each change resumes it.
  return {
    ...system,
    get platform() {
      return overrides.get().platform;
    },
    set platform(platform) {
      override({ platform });
      resumes.emit();
    },
    overrides,
    requests,
    isStopped,
    setClock,
    advance: (milliseconds: number) => setClock(now() + milliseconds),
    setRegion(changes: Partial<Region>) {
      override({ region: { ...overrides.get().region, ...changes } });
      resumes.emit();
    },
    /** Follows the machine's own clock and region again. */
    reset() {
      override({ region: {} });
      setClock(Date.now(), false);
    },
    /** Called just before the resume, so that what fell due comes first. */
    onClockMoved: clockMoves.subscribe,
    resume: () => resumes.emit(),
    background: () => backgrounds.emit(),
  };
}

export type SystemStandIn = ReturnType<typeof createSystemStandIn>;
