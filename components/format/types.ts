import type { FormatValues } from '@/domain/setup/settings';
import type { FormatErrors } from '@/domain/setup/settingsSchema';

/** The state and the change handlers of the format inputs. */
export interface FormatEditor {
  /** The displayed values. */
  values: FormatValues;
  /** `values` without the input that was refused. */
  acceptedValues: FormatValues;
  errors: FormatErrors;
  changeField: <Name extends keyof FormatValues>(
    name: Name,
    value: FormatValues[Name],
    valueBeforeEdit?: FormatValues[Name],
  ) => void;
  replaceValues: (values: FormatValues) => void;
}
