import { useFormContext } from 'react-hook-form';
import type { WizardState } from '../../hooks/useWizard';
import { specChoices } from '../../utils/draft';
import type { VehicleFormValues } from '../../utils/vehicleForm';
import { DraftPhotoEditor } from '../photos/DraftPhotoEditor';
import { DescriptionField } from '../vehicleForm/DescriptionField';
import { DetailFields } from '../vehicleForm/DetailFields';
import { FeatureChecklist } from '../vehicleForm/FeatureChecklist';
import { SpecFields } from '../vehicleForm/SpecFields';
import { ManualEntry } from './ManualEntry';
import { VinEntry } from './VinEntry';

export function StepFields({
  step,
  identification,
}: Pick<WizardState, 'step' | 'identification'>) {
  const { getValues } = useFormContext<VehicleFormValues>();
  const { source, lookup } = identification;
  switch (step) {
    case 'vin':
      return source === 'manual' ? (
        <ManualEntry identification={identification} />
      ) : (
        <VinEntry identification={identification} />
      );
    case 'specs':
      return (
        <SpecFields
          choices={lookup ? specChoices(lookup, getValues('trim')) : {}}
        />
      );
    case 'features':
      return <FeatureChecklist />;
    case 'details':
      return <DetailFields />;
    case 'description':
      return <DescriptionField />;
    case 'photos':
      return <DraftPhotoEditor />;
  }
}
