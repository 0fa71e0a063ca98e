import { StackActions } from '@react-navigation/native';
import { Screen } from '../components/Screen';
import { Wizard } from '../components/wizard/Wizard';
import { wizardText } from '../constants/text/wizard';
import { useDraft } from '../hooks/useDraft';
import type { ScreenProps } from '../types/navigation';
import { toast } from '../utils/toast';

export function AddVehicleScreen({
  navigation,
  route,
}: ScreenProps<'AddVehicle'>) {
  const draft = useDraft(route.params?.vin);

  const handleSaved = (vehicleId: string) => {
    toast.success(wizardText.saved);
    // With a target this replaces the wizard, not whichever screen is on top now.
    navigation.dispatch({
      ...StackActions.replace('VehicleDetail', { vehicleId }),
      target: navigation.getState().key,
    });
  };

  return draft ? (
    <Wizard
      key={draft.id}
      draft={draft}
      onSaved={handleSaved}
      onClose={navigation.goBack}
    />
  ) : (
    <Screen>{null}</Screen>
  );
}
