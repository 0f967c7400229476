import { use, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { OverlayVisibilityContext } from './OverlayContext';
import type { OverlayController, OverlayInstance } from './OverlayController';

interface OverlayOutletProps<Value> {
  controller: OverlayController<Value>;
  renderOverlay: (value: Value, onClose: () => void) => ReactNode;
}

/**
 * Renders the overlay that `controller` selects. The frame that answers a tap only changes visibility: a
 * prepared overlay is already mounted, and a closed one unmounts after that frame.
 */
export function OverlayOutlet<Value>(props: OverlayOutletProps<Value>): ReactElement[] {
  const isOutletVisible = use(OverlayVisibilityContext);
  const { open, prepared } = useStore(props.controller.instances);
  const lastOpen = useDeferredValue(open);

  return [...new Set([lastOpen, open, prepared])]
    .filter((instance) => instance !== null)
    .map((instance) => (
      <OutletItem
        key={instance.key}
        {...props}
        instance={instance}
        isVisible={isOutletVisible && instance === open}
      />
    ));
}

interface OutletItemProps<Value> extends OverlayOutletProps<Value> {
  instance: OverlayInstance<Value>;
  isVisible: boolean;
}

function OutletItem<Value>({
  controller,
  renderOverlay,
  instance,
  isVisible,
}: OutletItemProps<Value>): ReactElement {
  const overlay = renderOverlay(instance.value, () => controller.removeInstance(instance));
  return <OverlayVisibilityContext value={isVisible}>{overlay}</OverlayVisibilityContext>;
}
