import {
  GENERATION_FAILED,
  type DescriptionFacts,
} from '@lotlight/domain/description';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { descriptionText } from '../constants/text/description';
import { generateDescription } from '../services/descriptions';
import { hasCode } from '../services/http/ApiError';
import { confirm } from '../stores/dialog';
import {
  vehicleFormSchema,
  type VehicleFormValues,
} from '../utils/vehicleForm';
import { useAiConsent } from './useAiConsent';
import { useApi } from './useApi';
import { useMembership } from './useMembership';
import { useWrite } from './useWrite';

const factsInForm = vehicleFormSchema.pick({
  specs: true,
  features: true,
  mileage: true,
  exteriorColor: true,
  interiorColor: true,
} satisfies Record<keyof DescriptionFacts, true>);

/** Has AI write the description of the vehicle in the surrounding form. */
export function useDescriptionWriter() {
  const api = useApi();
  const { dealership } = useMembership();
  const { getValues, setValue, trigger } = useFormContext<VehicleFormValues>();
  const [replaced, setReplaced] = useState('');
  const consent = useAiConsent();
  const writing = useWrite({
    send: (facts: DescriptionFacts) => generateDescription(api, facts),
    quiet: error => error.code !== 'too_many',
  });

  const show = (text: string) =>
    setValue('description', text, { shouldDirty: true, shouldValidate: true });

  const obtainConsent = async () =>
    (await confirm(descriptionText.consent(dealership.name))) &&
    consent.submit(true);

  const generate = async (hasConsent: boolean) => {
    const facts = factsInForm.safeParse(getValues()).data;
    if (!facts) {
      await trigger(factsInForm.keyof().options, { shouldFocus: true });
    } else if (hasConsent || (await obtainConsent())) {
      // These do not run once the field is gone, where nobody could undo.
      writing.mutate(facts, {
        onSuccess: ({ text }) => {
          setReplaced(getValues('description'));
          show(text);
        },
        // A colleague has withdrawn it since this device last heard.
        onError: error => hasCode(error, 'consent_required') && generate(false),
      });
    }
  };

  const undo = () => {
    show(replaced);
    writing.reset();
  };

  const failed = writing.isError && !hasCode(writing.error, 'consent_required');
  return {
    generate: () => generate(dealership.aiConsent !== null),
    isWriting: writing.isPending,
    isWritten: writing.isSuccess,
    failure: failed ? GENERATION_FAILED : undefined,
    undo: replaced.trim() ? undo : undefined,
    /** Undoing would now lose what the user has typed since. */
    forgetUndo: () => setReplaced(''),
  };
}
