import { makesForVin } from '@lotlight/domain/wmi';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { commonText } from '../../constants/text/common';
import { fieldLabels } from '../../constants/text/vehicleForm';
import { vinText } from '../../constants/text/wizard';
import { radii, sizes } from '../../constants/theme';
import type { VinLookup } from '../../types/draft';
import {
  IDENTITY_FIELDS,
  type VehicleFormValues,
} from '../../utils/vehicleForm';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Skeleton } from '../Skeleton';
import { ChoiceField } from '../vehicleForm/ChoiceField';
import { IdentityFields } from '../vehicleForm/IdentityFields';
import { IdentityCard } from './IdentityCard';
import { TrimList } from './TrimList';

export interface DecodedVehicleProps {
  lookup: VinLookup;
  onRetry: () => void;
}

export function DecodedVehicle(props: DecodedVehicleProps) {
  const { status, options } = props.lookup;
  const Outcome = options.length > 0 ? KnownModel : UnknownModel;
  return (
    <>
      <IdentityCard />
      {status === 'loading' ? (
        <Skeleton height={sizes.emblem} radius={radii.row} />
      ) : (
        <Outcome {...props} />
      )}
    </>
  );
}

function KnownModel({ lookup: { options } }: DecodedVehicleProps) {
  const { errors } = useFormState<VehicleFormValues>({ name: IDENTITY_FIELDS });
  const [correcting, setCorrecting] = useState(false);
  if (!correcting && IDENTITY_FIELDS.some(name => errors[name])) {
    setCorrecting(true);
  }
  const hasTrims = options.some(({ trim }) => trim);
  return (
    <>
      <TrimList options={options} />
      {correcting ? (
        <IdentityFields />
      ) : (
        <>
          {!hasTrims && (
            <ChoiceField
              name="trim"
              label={fieldLabels.trim}
              hint={vinText.noTrim}
            />
          )}
          <Button
            compact
            variant="ghost"
            icon={Pencil}
            label={vinText.correct}
            onPress={() => setCorrecting(true)}
          />
        </>
      )}
    </>
  );
}

function UnknownModel({ lookup, onRetry }: DecodedVehicleProps) {
  const makes = makesForVin(lookup.vin);
  const noMake = makes.length > 1 ? vinText.sharedMake : vinText.unknownMake;
  return (
    <>
      {lookup.status === 'failed' ? (
        <Notice
          tone="amber"
          message={vinText.lookupFailed}
          action={{ label: commonText.retry, onPress: onRetry }}
        />
      ) : (
        <Notice
          tone="accent"
          message={lookup.make ? vinText.unknownModel : noMake}
        />
      )}
      <IdentityFields makes={makes.length > 1 ? makes : []} />
    </>
  );
}
