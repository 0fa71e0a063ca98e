import type { Vehicle } from '@lotlight/domain/vehicle';
import { summaryOf } from '@lotlight/domain/vehicleList';
import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Cog from 'lucide-react-native/icons/cog';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { editText, fieldLabels } from '../../constants/text/vehicleForm';
import { useVehicleEditor } from '../../hooks/useVehicleEditor';
import { FormLayout } from '../FormLayout';
import { Notice } from '../Notice';
import { ChassisField } from '../vehicleForm/ChassisField';
import { DescriptionField } from '../vehicleForm/DescriptionField';
import { DetailFields } from '../vehicleForm/DetailFields';
import { FeatureChecklist } from '../vehicleForm/FeatureChecklist';
import { IdentityFields } from '../vehicleForm/IdentityFields';
import { SaveButton } from '../vehicleForm/SaveButton';
import { SpecFields } from '../vehicleForm/SpecFields';
import { VinField } from '../vehicleForm/VinField';
import { VehicleRow } from '../vehicles/VehicleRow';
import { ConflictSheet } from './ConflictSheet';
import { FoldedSection } from './FoldedSection';
import { FormExit } from './FormExit';
import { RemoveButton } from './RemoveButton';
import { StatusFields } from './StatusFields';

export function VehicleEditor({ vehicle }: { vehicle: Vehicle }) {
  const navigation = useNavigation();
  const [done, setDone] = useState(false);
  const handleDone = () => setDone(true);
  const editor = useVehicleEditor(vehicle, handleDone);
  const { duplicateId, conflict } = editor;

  const actions = (
    <>
      {duplicateId && (
        <Notice
          tone="amber"
          message={editText.duplicate}
          action={{
            label: editText.openDuplicate,
            onPress: () =>
              navigation.navigate('VehicleDetail', { vehicleId: duplicateId }),
          }}
        />
      )}
      <SaveButton
        label={editText.save}
        busy={editor.isSaving}
        onPress={editor.save}
      />
    </>
  );

  return (
    <FormProvider {...editor.form}>
      <FormLayout actions={actions}>
        <VehicleRow compact vehicle={summaryOf(vehicle)} />
        <StatusFields />
        <DetailFields isNew={false} />
        <DescriptionField />
        <FoldedSection
          icon={CarFront}
          title={editText.identity}
          detail={editText.identitySummary}
        >
          <IdentityFields />
          <VinField />
          <ChassisField />
        </FoldedSection>
        <FoldedSection
          icon={Cog}
          title={fieldLabels.specs}
          detail={editText.specsSummary}
        >
          <SpecFields />
        </FoldedSection>
        <FoldedSection
          icon={ListChecks}
          title={fieldLabels.features}
          detail={editText.featuresSummary}
        >
          <FeatureChecklist />
        </FoldedSection>
        <RemoveButton vehicleId={vehicle.id} onRemoved={handleDone} />
      </FormLayout>
      <ConflictSheet
        visible={conflict.isOpen}
        disputes={conflict.disputes}
        onSettle={editor.settleConflict}
        onClose={editor.closeConflict}
      />
      <FormExit done={done} />
    </FormProvider>
  );
}
