import type { ComponentType, ReactNode, RefObject } from 'react';
import type { StyleProp, TextInputProps, View, ViewStyle } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` (Gregorian) or `HH:mm`, in no time zone. */
  value: string;
  onChange(value: string): void;
  /** Called when a picker that is a dialog of its own closes. */
  onClose(): void;
  label: string;
  /** A BCP 47 tag, without extensions. */
  locale: string;
  uses24Hour: boolean;
  dark: boolean;
  accent: string;
}

export interface GradientProps {
  colors: string[];
  locations?: number[];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
}

export interface DirectionRootProps {
  direction: 'ltr' | 'rtl';
  language: string;
  children: ReactNode;
}

export interface FocusScopeProps {
  /** While true, nothing inside can be touched, focused or read aloud. */
  inert: boolean;
  /** Called on the back button or an escape, unless the scope is inert. */
  onDismiss?(): void;
  children: ReactNode;
}

/** Components and view calls that differ between a phone and a browser. */
export interface Views {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Whether the picker opens its own dialog, or needs a sheet around it. */
  pickerIsDialog: boolean;
  Gradient: ComponentType<GradientProps>;
  SheetTextInput: ComponentType<TextInputProps>;
  /** Fills its parent and lays its children out in the language's direction. */
  DirectionRoot: ComponentType<DirectionRootProps>;
  /** Covers its parent, and lets touches through where it has no child. */
  FocusScope: ComponentType<FocusScopeProps>;
  /** Draws a view into a PNG. Resolves to a path in the cache folder. */
  capture(view: RefObject<View | null>): Promise<string>;
}
