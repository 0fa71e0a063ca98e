import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, describeError } from '../services/http/ApiError';
import { useSinglePress } from './useSinglePress';

/** A form that shows a refusal beside its field, or else on its error line. */
export function useAccountForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  send: (values: Values) => Promise<unknown>,
) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<string>();
  const clearFailure = () => setFailure(undefined);

  function showRefusal(error: unknown) {
    const fields = Object.entries(
      error instanceof ApiError ? (error.fields ?? {}) : {},
    ).filter(([name]) => name in defaultValues);
    for (const [name, message] of fields) {
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    }
    if (fields.length === 0) {
      setFailure(describeError(error));
    }
  }

  const { handlePress, running } = useSinglePress(() => {
    clearFailure();
    return form.handleSubmit(values => send(values).catch(showRefusal))();
  });
  return {
    form,
    failure,
    clearFailure,
    submit: handlePress,
    submitting: running,
  };
}
