import { useState } from 'react';

import { applyFormatChanges } from '@/domain/setup/applyFormatChanges';
import type { FormatValues } from '@/domain/setup/settings';
import { getFormatErrors, type FormatErrors } from '@/domain/setup/settingsSchema';

import type { FormatEditor } from './types';

interface InvalidInput {
  values: Partial<FormatValues>;
  errors: FormatErrors;
}

/**
 * Passes each valid change to `onChange` at once. An invalid value is only displayed, with its message,
 * until the next change.
 */
export function useValidatedFormat(
  values: FormatValues,
  onChange: (values: FormatValues) => void,
): FormatEditor {
  const [invalidInput, setInvalidInput] = useState<InvalidInput | null>(null);

  function replaceValues(nextValues: FormatValues): void {
    setInvalidInput(null);
    onChange(nextValues);
  }

  const changeField: FormatEditor['changeField'] = (name, value, valueBeforeEdit) => {
    const nextValues = applyFormatChanges(values, { [name]: value });
    const error = getFormatErrors(nextValues)[name];
    if (error === undefined) {
      replaceValues(nextValues);
      return;
    }
    setInvalidInput({ values: { [name]: value }, errors: { [name]: error } });

    // Typing an invalid "45" has already passed on the valid "4", which must be reverted.
    if (valueBeforeEdit === undefined || valueBeforeEdit === values[name]) return;
    const revertedValues = applyFormatChanges(values, { [name]: valueBeforeEdit });
    if (!getFormatErrors(revertedValues)[name]) onChange(revertedValues);
  };

  return {
    values: { ...values, ...invalidInput?.values },
    acceptedValues: values,
    errors: invalidInput?.errors ?? {},
    changeField,
    replaceValues,
  };
}
