import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import {
  convertToFormValues,
  createHelperFormSchema,
  createNewHelperValues,
  type HelperFormValues,
} from '../../core/helpers/helperForm';
import type { Helper, HelperInput } from '../../core/schema';
import { useAppData, useCurrentDate, useSettings } from '../../hooks/useAppData';
import { useServices } from '../../hooks/useRuntime';

export type HelperFormApi = UseFormReturn<HelperFormValues, unknown, HelperInput>;

export interface HelperFormControlProps {
  control: Control<HelperFormValues, unknown, HelperInput>;
}

/** `helper` is undefined when the form adds one. */
export function useHelperForm(helper: Helper | undefined): HelperFormApi {
  const { createId, locale } = useServices();
  const { currency } = useSettings();
  const helpers = useAppData((data) => data.helpers);
  const currentDate = useCurrentDate();
  // The id is created once, so a repeated save updates the same helper.
  const [defaultValues] = useState(() =>
    helper
      ? convertToFormValues(helper, currency, locale)
      : createNewHelperValues(createId(), helpers, currentDate, locale),
  );

  return useForm({
    defaultValues,
    resolver: zodResolver(createHelperFormSchema(currency, locale)),
  });
}
