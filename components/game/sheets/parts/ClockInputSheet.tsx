import { useState, type ReactElement } from 'react';

import { useGameController } from '@/contexts/GameContext';
import {
  applyClockKey,
  createClockInput,
  findClockInputError,
  parseClockInput,
  shiftClockInput,
  type ClockInput,
  type ClockRange,
} from '@/domain/text/clockInput';
import { formatClockTime } from '@/domain/text/format';
import { usePlayHaptic } from '@/hooks/usePlayHaptic';

import { ClockDisplay } from './ClockDisplay';
import { getDisplayedClockMs } from './getDisplayedClockMs';
import { PadSheet, type SheetTitleProps } from './PadSheet';
import { SheetMessage } from './SheetMessage';
import { useCloseOnPhaseChange } from './useCloseWhen';

export const CLOCK_MESSAGE_LINE_COUNT = 4;

const HINT = 'Type 1241 for 12:41, or 1.5 for a second and a half.';

interface ClockInputSheetProps extends SheetTitleProps {
  range: ClockRange;
  /** Without it, the sheet shows the game clock until the first edit, and submitting only closes it. */
  initialMs?: number;
  renderPreview: (clockMs: number) => ReactElement;
  submitLabel: string;
  /** Called with a time within `range`. */
  onSubmit: (clockMs: number) => void;
  onClose: () => void;
}

export function ClockInputSheet({
  range,
  initialMs,
  renderPreview,
  onSubmit,
  ...sheetProps
}: ClockInputSheetProps): ReactElement {
  const controller = useGameController();
  const playHaptic = usePlayHaptic();
  const [input, setInput] = useState(
    initialMs === undefined ? null : createClockInput(formatClockTime(initialMs)),
  );
  useCloseOnPhaseChange(sheetProps.onClose);

  const error = input && findClockInputError(input, range);
  const clockMs = input && !error ? parseClockInput(input) : null;
  // 1:95 is a step towards 19:59, so an incomplete time is not yet shown as an error.
  const isInvalid = error !== null && !input?.isAppending;

  function updateInput(transform: (current: ClockInput) => ClockInput): void {
    const displayedInput = createClockInput(
      formatClockTime(getDisplayedClockMs(controller.snapshots.getState())),
    );
    setInput((current) => transform(current ?? displayedInput));
  }

  function submitInput(): void {
    if (!input) {
      sheetProps.onClose();
    } else if (clockMs === null) {
      playHaptic('warning');
      setInput({ ...input, isAppending: false });
    } else {
      onSubmit(clockMs);
    }
  }

  return (
    <PadSheet
      {...sheetProps}
      hasDecimalPoint
      message={
        clockMs === null ? (
          <SheetMessage
            text={error ?? HINT}
            tone={isInvalid ? 'error' : 'info'}
            lineCount={CLOCK_MESSAGE_LINE_COUNT}
          />
        ) : (
          renderPreview(clockMs)
        )
      }
      onKey={(key) => updateInput((current) => applyClockKey(current, key))}
      onSubmit={submitInput}
    >
      <ClockDisplay
        input={input}
        isInvalid={isInvalid}
        onShift={(deltaMs) =>
          updateInput((current) => shiftClockInput(current, deltaMs, range, formatClockTime))
        }
      />
    </PadSheet>
  );
}
