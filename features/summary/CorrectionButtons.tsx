import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { MissedEventSheet } from '@/components/game/sheets/MissedEventSheet';
import { useOverlayController } from '@/components/overlay/OverlayController';
import { OverlayOutlet } from '@/components/overlay/OverlayOutlet';
import { getReopenPlan } from '@/domain/commands/periodCommands';
import { spacing } from '@/styles/layout';

import { REOPEN_LABELS, ReopenPrompt } from './ReopenPrompt';
import type { SectionProps } from './types';

/** The corrections of a final game that have no existing entry to open. */
export function CorrectionButtons({ state }: SectionProps): ReactElement {
  const overlays = useOverlayController<'missed_event' | 'reopen'>();
  const plan = getReopenPlan(state);

  return (
    <View style={styles.row}>
      <Button
        label="Add missed event"
        tone="secondary"
        size="compact"
        {...overlays.createPressProps('missed_event')}
        style={styles.button}
      />
      <Button
        label={REOPEN_LABELS[plan.kind]}
        tone="secondary"
        size="compact"
        {...overlays.createPressProps('reopen')}
        style={styles.button}
      />
      <OverlayOutlet
        controller={overlays}
        renderOverlay={(overlay, onClose) =>
          overlay === 'missed_event' ? (
            <MissedEventSheet onClose={onClose} />
          ) : (
            <ReopenPrompt state={state} plan={plan} onClose={onClose} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
