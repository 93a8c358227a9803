import { useEffect, useLayoutEffect, useRef } from 'react';
import type { FocusScopeProps } from '../../libs/common/services/views';

export function FocusScope({ inert, onDismiss, children }: FocusScopeProps) {
  const scope = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  const isLayer = onDismiss !== undefined;

  // The scope that comes to the top takes the focus, where it last had it.
  useLayoutEffect(() => {
    if (inert || scope.current?.contains(document.activeElement)) {
      return;
    }
    if (lastFocused.current?.isConnected) {
      lastFocused.current.focus({ preventScroll: true });
    } else if (isLayer) {
      scope.current?.focus({ preventScroll: true });
    }
  }, [inert, isLayer]);

  useEffect(() => {
    if (inert || !onDismiss) {
      return;
    }
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && onDismiss();
    // Capturing, since a `TextInput` stops its keys from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [inert, onDismiss]);

  return (
    <div
      ref={scope}
      className="focus-scope"
      inert={inert}
      aria-hidden={inert || undefined}
      tabIndex={-1}
      onFocus={({ target }) => {
        lastFocused.current = target;
      }}
    >
      {children}
    </div>
  );
}
