import type { PropsWithChildren } from 'react';

export interface SheetProps extends PropsWithChildren {
  visible: boolean;
  /** The user dismissed it: set `visible` to false. */
  onClose(): void;
  title: string;
  /**
   * A fixed, tall sheet whose content brings its own scrolling, such as a long
   * list. By default a sheet fits its content, and scrolls it.
   */
  tall?: boolean;
  /** It holds changes, so dismissing it asks first. */
  dirty?: boolean;
  testID?: string;
}
