import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type FieldPath } from 'react-hook-form';
import { ApiError } from '../services/http/ApiError';
import { toast } from '../utils/toast';
import {
  showFieldErrors,
  vehicleFormSchema,
  type VehicleFormValues,
} from '../utils/vehicleForm';
import { VIN_STEP, wizardSteps } from '../utils/wizardSteps';
import type { OpenDraft } from './useDraft';
import { usePermission } from './usePermission';
import { useCreateVehicle } from './useVehicles';
import { useVinLookup } from './useVinLookup';

const isAboutFields = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  (error.code === 'duplicate_vin' || Boolean(error.fields));

/** One form across the wizard's steps, kept as a draft until it is saved. */
export function useWizard(
  draft: OpenDraft,
  onSaved: (vehicleId: string) => void,
) {
  const form = useForm({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: draft.start.values,
  });
  const identification = useVinLookup(form, draft.start.source);
  const { source } = identification;
  const steps = wizardSteps(usePermission('managePhotos'));
  const [reached, goTo] = useState(draft.start.step);
  const index = Math.min(reached, steps.length - 1);
  const step = steps[index] ?? VIN_STEP;

  const keep = useEffectEvent(() =>
    draft.keep({ step: index, source, values: form.getValues() }),
  );
  useEffect(() => {
    keep();
  }, [index, source]);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: change => {
          keep();
          // The form itself revisits an error only after a submit, not a Next.
          const name = change.name as FieldPath<VehicleFormValues> | undefined;
          if (name && form.getFieldState(name).invalid) {
            form.clearErrors(name);
          }
        },
      }),
    [form],
  );

  const showFirstError = () => {
    const faulty = steps.findIndex(({ fields }) =>
      fields.some(name => form.getFieldState(name).invalid),
    );
    goTo(faulty < 0 ? index : faulty);
  };

  const showRefusal = (error: ApiError) => {
    if (error.code === 'duplicate_vin') {
      identification.showDuplicate(error.body?.vehicleId);
      goTo(0);
    } else if (showFieldErrors(error, form.setError)) {
      showFirstError();
    } else {
      toast.error(error.message);
    }
  };

  const creation = useCreateVehicle({ quiet: isAboutFields });
  const save = form.handleSubmit(
    fields =>
      creation.mutateAsync(fields).then(
        ({ id }) => {
          draft.finish(id);
          onSaved(id);
        },
        error => isAboutFields(error) && showRefusal(error),
      ),
    showFirstError,
  );

  const next = async () => {
    if (await form.trigger(step.fields, { shouldFocus: true })) {
      goTo(index + 1);
    }
  };

  return {
    form,
    identification,
    step: step.name,
    index,
    count: steps.length,
    back: () => goTo(index - 1),
    next,
    save: () => save(),
  };
}

export type WizardState = ReturnType<typeof useWizard>;
