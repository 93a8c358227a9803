import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { type Layer, useLayers } from './OverlayHost';

/**
 * Draws its children in the `OverlayHost`, so they see the app's contexts but
 * not the screen's. They arrive one commit late, so a controlled text field
 * must keep its state inside the overlay.
 */
export function Overlay(layer: Layer) {
  const id = useId();
  const { put, remove } = useLayers();

  useLayoutEffect(() => put(id, layer), [put, id, layer]);
  useLayoutEffect(() => () => remove(id), [remove, id]);
  useLayoutEffect(() => Keyboard.dismiss(), [layer.active]);

  return null;
}
