import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { vehicleFormText } from '../../constants/text/vehicleForm';
import {
  readFeatures,
  withFeatures,
  withoutFeatures,
} from '../../utils/features';
import type { VehicleFormValues } from '../../utils/vehicleForm';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

const NOTHING_TYPED = { text: '', features: [] as string[] };

/** What is typed counts at once, so saving without a tap on Add loses nothing. */
export function CustomFeatureField({ onAdded }: { onAdded: () => void }) {
  const { field, fieldState } = useController<VehicleFormValues, 'features'>({
    name: 'features',
  });
  const [typed, setTyped] = useState(NOTHING_TYPED);
  // The error of one feature comes in an array, at that feature's index.
  const error = [fieldState.error].flat().find(Boolean);

  const handleChange = (text: string) => {
    const others = withoutFeatures(field.value, typed.features);
    const features = withoutFeatures(readFeatures(text), others);
    setTyped({ text, features });
    field.onChange(withFeatures(others, features));
  };

  const handleAdd = () => {
    setTyped(NOTHING_TYPED);
    onAdded();
  };

  return (
    <TextField
      ref={field.ref}
      label={vehicleFormText.customFeature}
      placeholder={vehicleFormText.customFeatureExample}
      value={typed.text}
      error={error?.message}
      enterKeyHint="done"
      submitBehavior="submit"
      onChangeText={handleChange}
      onSubmitEditing={handleAdd}
      trailing={
        <IconButton
          variant="accent"
          icon={Plus}
          label={vehicleFormText.addFeature}
          disabled={typed.text.trim() === ''}
          onPress={handleAdd}
        />
      }
    />
  );
}
