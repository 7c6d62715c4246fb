import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

/**
 * A react-hook-form form whose schema may depend on its values. After the first submit, each change
 * validates every field, because some rules span fields.
 */
export function useValidatedForm<Input extends FieldValues, Output>(
  defaultValues: Input,
  createSchema: (values: Input) => z.ZodType<Output, Input>,
): UseFormReturn<Input, unknown, Output> {
  const form = useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    reValidateMode: 'onSubmit',
    resolver: (values, context, options) =>
      zodResolver<Input, unknown, Output>(createSchema(values))(values, context, options),
  });
  const { control, subscribe, trigger } = form;
  const { isSubmitted } = useFormState({ control });

  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  return form;
}
