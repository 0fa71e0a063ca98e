import { isValidVin, normalizeVin, vinProblem } from '@lotlight/domain/vin';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { getVinSpecs } from '../services/catalog';
import type { IdentitySource, VinLookup } from '../types/draft';
import { answeredValues, lookUpOnDevice, settledValues } from '../utils/draft';
import type {
  VehicleFormOutput,
  VehicleFormValues,
} from '../utils/vehicleForm';
import { useApi } from './useApi';
import { useFindByVin } from './useVehicles';

type Form = UseFormReturn<VehicleFormValues, unknown, VehicleFormOutput>;

/** The wizard's first step: from a VIN to a prefilled form. */
export function useVinLookup(form: Form, initial: IdentitySource) {
  const api = useApi();
  const findByVin = useFindByVin();
  const [source, setSource] = useState(initial);
  const [duplicateId, setDuplicateId] = useState<string>();
  const lookup = source === 'manual' ? null : source;

  // After a slip in the VIN field, the same VIN takes up where it left off.
  const previous = useRef<VinLookup>(null);

  const moveTo = (next: IdentitySource, inStockId?: string) => {
    setSource(next);
    setDuplicateId(inStockId);
  };

  // Saving checks for a duplicate too, so a failed check blocks nothing.
  const ask = useEffectEvent((vin: string) =>
    Promise.all([
      getVinSpecs(api, vin).catch(() => null),
      findByVin(vin).catch(() => null),
    ]),
  );
  const loading = lookup?.status === 'loading' ? lookup : null;
  useEffect(() => {
    let wanted = true;
    if (loading) {
      void ask(loading.vin).then(([decoded, inStock]) => {
        if (!wanted) {
          return;
        }
        if (inStock) {
          moveTo(null, inStock.id);
        } else if (decoded) {
          const answer: VinLookup = {
            ...loading,
            ...decoded,
            status: 'answered',
          };
          form.setValues(answeredValues(answer, form.getValues()));
          moveTo(answer);
        } else {
          moveTo({ ...loading, status: 'failed' });
        }
      });
    }
    return () => {
      wanted = false;
    };
  }, [form, loading]);

  const decode = (text = form.getValues('vin')) => {
    const vin = normalizeVin(text);
    const message = vinProblem(vin);
    if (message) {
      form.setError('vin', { message }, { shouldFocus: true });
      return;
    }
    const started = lookUpOnDevice(vin);
    Keyboard.dismiss();
    form.clearErrors();
    const known = [lookup, previous.current].find(seen => seen?.vin === vin);
    previous.current = null;
    form.setValues(known ? { vin, chassisNumber: '' } : settledValues(started));
    moveTo(known?.status === 'answered' ? known : started);
  };

  const forget = () => {
    previous.current = lookup ?? previous.current;
    moveTo(null);
  };

  const enterManually = () => {
    const typed = form.getValues('vin').trim();
    if (typed && !isValidVin(normalizeVin(typed))) {
      form.setValues({ vin: '', chassisNumber: typed });
    }
    form.clearErrors();
    moveTo('manual');
  };

  return {
    source,
    lookup,
    duplicateId,
    decode,
    enterManually,
    forget,
    showDuplicate: setDuplicateId,
  };
}

export type Identification = ReturnType<typeof useVinLookup>;
