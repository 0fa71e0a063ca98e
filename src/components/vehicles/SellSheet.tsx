import { zodResolver } from '@hookform/resolvers/zod';
import { clockIn } from '@lotlight/domain/calendar';
import type { VehicleSummary } from '@lotlight/domain/vehicle';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { shallow } from 'zustand/shallow';
import { saleText } from '../../constants/text/vehicleForm';
import { statusLabels } from '../../constants/text/vehicles';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { useUpdateVehicle } from '../../hooks/useVehicles';
import { confirm } from '../../stores/dialog';
import { toast } from '../../utils/toast';
import { contestedIn, tellOfEarlierSale } from '../../utils/vehicleConflict';
import { saleInstant } from '../../utils/vehicleEdit';
import {
  centsToForm,
  saleFormSchema,
  showFieldErrors,
} from '../../utils/vehicleForm';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { SaleFields } from '../vehicleForm/SaleFields';
import { SaveButton } from '../vehicleForm/SaveButton';
import { VehicleRow } from './VehicleRow';

export interface SellSheetProps {
  visible: boolean;
  vehicle: VehicleSummary;
  onClose: () => void;
  onSold?: () => void;
}

interface SaleFormHandle {
  isDirty: () => boolean;
}

interface SaleFormProps extends Omit<SellSheetProps, 'visible'> {
  ref: Ref<SaleFormHandle>;
}

export function SellSheet({ visible, ...sale }: SellSheetProps) {
  const saleForm = useRef<SaleFormHandle>(null);

  const handleDismiss = async () => {
    if (
      !saleForm.current?.isDirty() ||
      (await confirm({ ...saleText.discard, destructive: true }))
    ) {
      sale.onClose();
    }
  };

  return (
    <Sheet visible={visible} title={saleText.title} onClose={handleDismiss}>
      <SaleForm ref={saleForm} {...sale} />
    </Sheet>
  );
}

function SaleForm({ vehicle, onClose, onSold, ref }: SaleFormProps) {
  const format = useFormat();
  const { timeZone } = useMembership().dealership;
  // Never "sold", which the server would take for a correction of that sale.
  const [openedAs] = useState(
    vehicle.status === 'sold' ? 'available' : vehicle.status,
  );
  const [changedTo, setChangedTo] = useState<typeof openedAs>();
  const form = useForm({
    resolver: zodResolver(saleFormSchema),
    defaultValues: {
      soldPriceCents: vehicle.priceCents ? centsToForm(vehicle.priceCents) : '',
      soldAt: '',
    },
  });
  useImperativeHandle(ref, () => ({
    isDirty: () => !shallow(form.getValues(), form.formState.defaultValues),
  }));

  const update = useUpdateVehicle(vehicle.id, {
    quiet: error => {
      const contested = contestedIn(error);
      if (contested?.status === 'sold') {
        onClose();
        void tellOfEarlierSale(contested, format);
      } else if (contested) {
        setChangedTo(contested.status);
      }
      return contested !== undefined || showFieldErrors(error, form.setError);
    },
  });

  const handleSell = form.handleSubmit(async ({ soldPriceCents, soldAt }) => {
    const sold = await update.submit({
      status: 'sold',
      soldPriceCents,
      soldAt: saleInstant(soldAt, null, clockIn(timeZone)),
      base: { status: changedTo ?? openedAs },
    });
    if (sold) {
      toast.success(saleText.sold(format.money(soldPriceCents)));
      onClose();
      onSold?.();
    }
  });

  return (
    <FormProvider {...form}>
      <VehicleRow compact vehicle={vehicle} />
      <SaleFields />
      {changedTo && (
        <Notice
          tone="amber"
          message={saleText.statusChanged(statusLabels[changedTo])}
        />
      )}
      <SaveButton label={saleText.confirm} onPress={handleSell} />
    </FormProvider>
  );
}
