import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useIsLandscape } from '@/hooks/useIsLandscape';

type MainButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'onPress' | 'onPrepare'>;

/** The `mainButton` of a `Screen`. It is compact in landscape, where it shares the header's row. */
export function MainButton(props: MainButtonProps): ReactElement {
  return <Button {...props} size={useIsLandscape() ? 'compact' : 'regular'} />;
}
