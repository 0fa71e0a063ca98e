import { zodResolver } from '@hookform/resolvers/zod';
import { clockIn } from '@lotlight/domain/calendar';
import type {
  Vehicle,
  VehicleChanges,
  VehiclePatch,
} from '@lotlight/domain/vehicle';
import { useRef, useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { editText } from '../constants/text/vehicleForm';
import { ApiError } from '../services/http/ApiError';
import { confirm } from '../stores/dialog';
import { toast } from '../utils/toast';
import {
  contestedIn,
  disputesOver,
  tellOfEarlierSale,
  withChanges,
  type Dispute,
} from '../utils/vehicleConflict';
import {
  editFormSchema,
  patchFor,
  toEditForm,
  type EditFormOutput,
  type EditFormValues,
} from '../utils/vehicleEdit';
import { showFieldErrors } from '../utils/vehicleForm';
import { useFormat } from './useFormat';
import { useMembership } from './useMembership';
import { useUpdateVehicle } from './useVehicles';

interface Conflict {
  contested: VehicleChanges;
  disputes: Dispute[];
  isOpen: boolean;
}

const NO_CONFLICT: Conflict = { contested: {}, disputes: [], isOpen: false };

/** The edit form, and the questions that stand between it and a saved car. */
export function useVehicleEditor(vehicle: Vehicle, onSaved: () => void) {
  const format = useFormat();
  const { timeZone } = useMembership().dealership;
  // Colleagues' changes keep arriving; a save is judged by what this user saw.
  const seen = useRef(vehicle);
  const confirmedMileage = useRef<number>(undefined);
  const [conflict, setConflict] = useState(NO_CONFLICT);
  const [defaultValues] = useState(() => toEditForm(vehicle, timeZone));
  const form = useForm<EditFormValues, unknown, EditFormOutput>({
    resolver: zodResolver(editFormSchema),
    defaultValues,
    mode: 'onTouched',
  });
  const update = useUpdateVehicle(vehicle.id, {
    quiet: error =>
      contestedIn(error) !== undefined || showFieldErrors(error, form.setError),
  });

  async function mileageIsMeant({ mileage }: VehicleChanges) {
    const saved = seen.current.mileage;
    if (
      mileage === undefined ||
      mileage >= saved ||
      mileage === confirmedMileage.current
    ) {
      return true;
    }
    const isMeant = await confirm({
      title: editText.lowerMileageTitle,
      message: editText.lowerMileageMessage(
        format.distance(saved),
        format.distance(mileage),
      ),
      confirmLabel: editText.lowerMileageConfirm,
    });
    confirmedMileage.current = isMeant ? mileage : undefined;
    return isMeant;
  }

  /** Takes note of their values, and puts the conceded ones into the form. */
  function acknowledge(theirs: VehicleChanges, conceded: Dispute[]) {
    seen.current = withChanges(seen.current, theirs);
    const values = toEditForm(seen.current, timeZone);
    for (const path of conceded.flatMap(dispute => dispute.paths)) {
      form.setValue(path, get(values, path));
    }
  }

  async function raise(
    { base, ...mine }: VehiclePatch,
    contested: VehicleChanges,
  ) {
    if (
      mine.status === 'sold' &&
      base?.status !== 'sold' &&
      contested.status === 'sold'
    ) {
      const { status, soldPriceCents, soldAt } = contested;
      const sale = { status, soldPriceCents, soldAt };
      await tellOfEarlierSale(sale, format);
      acknowledge(sale, disputesOver(seen.current, mine, sale, format));
      await save();
    } else {
      const disputes = disputesOver(seen.current, mine, contested, format);
      setConflict({ contested, disputes, isOpen: true });
    }
  }

  async function send(entered: EditFormOutput): Promise<void> {
    const patch = patchFor(seen.current, entered, clockIn(timeZone));
    if (!patch) {
      return onSaved();
    }
    if (!(await mileageIsMeant(patch))) {
      return;
    }
    try {
      await update.mutateAsync(patch);
    } catch (error) {
      // Any other failure has been shown by now.
      const contested = contestedIn(error);
      return contested && raise(patch, contested);
    }
    toast.success(editText.saved);
    onSaved();
  }

  const save = () => form.handleSubmit(send)();
  const closeConflict = () => setConflict({ ...conflict, isOpen: false });

  function settleConflict(conceded: Dispute[]) {
    closeConflict();
    acknowledge(conflict.contested, conceded);
    return save();
  }

  return {
    form,
    save,
    isSaving: update.isPending,
    /** The car that already holds the VIN or stock number that was sent. */
    duplicateId:
      update.error instanceof ApiError
        ? update.error.body?.vehicleId
        : undefined,
    conflict,
    settleConflict,
    closeConflict,
  };
}
