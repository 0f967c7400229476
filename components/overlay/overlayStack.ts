import type { OverlayEntry } from './OverlayContext';

interface Layer extends OverlayEntry {
  /** The React key of the layer's `SheetHost`. A dialog does not use it. */
  hostKey: number;
}

export interface OverlayStack {
  /** From bottom to top. */
  layers: readonly Layer[];
  /** The key of the empty `SheetHost` that the next sheet takes. */
  spareHostKey: number;
}

export const EMPTY_STACK: OverlayStack = { layers: [], spareHostKey: 0 };

/** Adds `entry` on top, or updates the layer that has its `id`. */
export function setLayer({ layers, spareHostKey }: OverlayStack, entry: OverlayEntry): OverlayStack {
  if (layers.some(({ id }) => id === entry.id)) {
    return {
      layers: layers.map((layer) => (layer.id === entry.id ? { ...layer, ...entry } : layer)),
      spareHostKey,
    };
  }
  return {
    layers: [...layers, { ...entry, hostKey: spareHostKey }],
    spareHostKey: entry.sheetOptions ? spareHostKey + 1 : spareHostKey,
  };
}

export function removeLayer(stack: OverlayStack, id: string): OverlayStack {
  return { ...stack, layers: stack.layers.filter((layer) => layer.id !== id) };
}
