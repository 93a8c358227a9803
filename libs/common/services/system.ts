export type Unsubscribe = () => void;

/** The phone's regional settings, which can change while the app is closed. */
export interface Region {
  /** An IANA name that `Intl` accepts. */
  zone: string;
  uses24Hour: boolean;
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
}

export interface System {
  platform: 'ios' | 'android';
  /** Epoch milliseconds. The only clock that the app reads. */
  now(): number;
  region(): Region;
  onResume(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
  /** Sets the direction of native dialogs, and of the next launch. */
  setRightToLeft(rtl: boolean): void;
  /** Sets the appearance of native dialogs and keyboards; null follows the phone. */
  setColorScheme(scheme: 'light' | 'dark' | null): void;
  openAppSettings(): Promise<void>;
  hideSplash(): void;
}

export interface Links {
  /** The link that started the app. */
  initial(): Promise<string | null>;
  onOpen(listener: (url: string) => void): Unsubscribe;
}

export interface Haptics {
  tap(): void;
}
