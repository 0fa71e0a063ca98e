import { zodResolver } from '@hookform/resolvers/zod';
import type { NewVehicle } from '@lotlight/domain/vehicle';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type FieldPath } from 'react-hook-form';
import { ApiError } from '../services/http/ApiError';
import { deriveIdempotencyKey } from '../utils/draft';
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
    defaultValues: draft.initial.values,
  });
  const identification = useVinLookup(form, draft.initial.source);
  const { source } = identification;
  const steps = wizardSteps(usePermission('managePhotos'));
  const [reached, goTo] = useState(draft.initial.step);
  const index = Math.min(reached, steps.length - 1);
  const step = steps[index] ?? VIN_STEP;

  const storeDraft = useEffectEvent(() =>
    draft.store({ step: index, source, values: form.getValues() }),
  );
  useEffect(() => {
    storeDraft();
  }, [index, source]);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: change => {
          storeDraft();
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
  const createVehicle = (vehicle: NewVehicle) => {
    const idempotencyKey = deriveIdempotencyKey(draft.id, vehicle);
    return creation.mutateAsync({ vehicle, idempotencyKey }).then(
      ({ id }) => {
        draft.finish(id);
        onSaved(id);
      },
      error => isAboutFields(error) && showRefusal(error),
    );
  };
  const save = form.handleSubmit(createVehicle, showFirstError);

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
