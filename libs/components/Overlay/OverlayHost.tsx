import {
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { requiredContext } from '../../providers/requiredContext';
import { useServices } from '../../providers/services';

export interface Layer {
  children: ReactNode;
  /** False while it is leaving, when it no longer holds the focus. */
  active: boolean;
  onDismiss(): void;
}

const [LayersContext, useLayers] = requiredContext<{
  put(id: string, layer: Layer): void;
  remove(id: string): void;
}>('Overlay');

export { useLayers };

/** Stacks sheets and dialogs over the app. Only the top one can be reached. */
export function OverlayHost({ children }: PropsWithChildren) {
  const { FocusScope } = useServices().views;
  const [layers, setLayers] = useState(new Map<string, Layer>());
  const registry = useMemo(
    () => ({
      put: (id: string, layer: Layer) =>
        setLayers(all => new Map(all).set(id, layer)),
      remove: (id: string) =>
        setLayers(all => new Map([...all].filter(([key]) => key !== id))),
    }),
    [],
  );
  const top = [...layers.values()].filter(layer => layer.active).pop();

  return (
    <LayersContext value={registry}>
      <FocusScope inert={top !== undefined}>{children}</FocusScope>
      {[...layers].map(([id, layer]) => (
        <FocusScope key={id} inert={layer !== top} onDismiss={layer.onDismiss}>
          {layer.children}
        </FocusScope>
      ))}
    </LayersContext>
  );
}
