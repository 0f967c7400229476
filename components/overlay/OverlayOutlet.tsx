import { memo, use, useDeferredValue, type ReactElement, type ReactNode } from 'react';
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
      <OverlayVisibilityContext key={instance.key} value={isOutletVisible && instance === open}>
        <MemoizedInstance {...props} instance={instance} />
      </OverlayVisibilityContext>
    ));
}

function Instance<Value>({
  controller,
  renderOverlay,
  instance,
}: OverlayOutletProps<Value> & { instance: OverlayInstance<Value> }): ReactNode {
  return renderOverlay(instance.value, () => controller.removeInstance(instance));
}

const MemoizedInstance = memo(Instance) as typeof Instance;
