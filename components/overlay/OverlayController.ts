import { useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { OpeningPressProps } from '@/hooks/usePressPreparation';

/** One mounting of an overlay. `value` says which overlay it is. */
export interface OverlayInstance<Value> {
  key: number;
  value: Value;
}

export interface OverlayInstances<Value> {
  open: OverlayInstance<Value> | null;
  /** Mounted and hidden, while the control that opens it is pressed. */
  prepared: OverlayInstance<Value> | null;
}

/** Selects the one overlay that an `OverlayOutlet` shows. A change re-renders only that outlet. */
export class OverlayController<Value> {
  readonly instances = createStore<OverlayInstances<Value>>(() => ({ open: null, prepared: null }));
  private nextKey = 0;

  isOverlayOpen(): boolean {
    return this.instances.getState().open !== null;
  }

  /** Replaces the open overlay. */
  openOverlay(value: Value): void {
    const { prepared } = this.instances.getState();
    const open = prepared && shallow(prepared.value, value) ? prepared : this.createInstance(value);
    this.instances.setState({ open, prepared: null });
  }

  closeOverlay(): void {
    this.instances.setState({ open: null });
  }

  /** Does nothing if `instance` has already been closed or replaced. */
  removeInstance(instance: OverlayInstance<Value>): void {
    if (this.instances.getState().open === instance) this.closeOverlay();
    else this.discardPreparedInstance(instance);
  }

  createPressProps(value: Value): OpeningPressProps {
    return {
      onPress: () => this.openOverlay(value),
      onPrepare: () => {
        const prepared = this.createInstance(value);
        this.instances.setState({ prepared });
        return () => this.discardPreparedInstance(prepared);
      },
    };
  }

  private discardPreparedInstance(instance: OverlayInstance<Value>): void {
    if (this.instances.getState().prepared === instance) this.instances.setState({ prepared: null });
  }

  private createInstance(value: Value): OverlayInstance<Value> {
    return { key: this.nextKey++, value };
  }
}

export function useOverlayController<Value>(): OverlayController<Value> {
  const [controller] = useState(() => new OverlayController<Value>());
  return controller;
}
