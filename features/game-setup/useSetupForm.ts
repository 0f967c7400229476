import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import type { FormatEditor } from '@/components/format/types';
import { applyFormatChanges } from '@/domain/setup/applyFormatChanges';
import type { FormatValues } from '@/domain/setup/settings';
import { getFormatErrors } from '@/domain/setup/settingsSchema';
import { createSetupValues, setupSchema, type SetupValues } from '@/domain/setup/setupSchema';
import type { GameSetup } from '@/domain/types';
import { useSettings } from '@/hooks/useSettings';

export type SetupForm = UseFormReturn<SetupValues, unknown, GameSetup>;

/** The form keeps an invalid format value, so that it blocks Start. Its message shows at once. */
export function useSetupForm(): { form: SetupForm; formatEditor: FormatEditor } {
  const settings = useSettings();
  const form = useForm<SetupValues, unknown, GameSetup>({
    resolver: zodResolver(setupSchema),
    defaultValues: createSetupValues(settings),
  });
  const values = useWatch({ control: form.control, name: 'format' });

  function replaceValues(nextValues: FormatValues): void {
    form.setValue('format', nextValues, { shouldDirty: true });
  }

  const formatEditor: FormatEditor = {
    values,
    acceptedValues: values,
    errors: getFormatErrors(values),
    changeField: (name, value) => replaceValues(applyFormatChanges(values, { [name]: value })),
    replaceValues,
  };
  return { form, formatEditor };
}
