import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { translateIssue } from '@/i18n/errorMessages';
import { useLocalization } from '@/i18n/LocalizationProvider';

/** Creates a form that validates with the same `schema` as its repository, with translated messages. */
export function useEditorForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  const { t } = useLocalization();
  return useForm<Values>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => translateIssue(t, issue) }),
  });
}
