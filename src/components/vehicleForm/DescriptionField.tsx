import { LIMITS } from '@lotlight/domain/limits';
import { groupDigits } from '@lotlight/domain/numbers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { descriptionText } from '../../constants/text/description';
import { fieldLabels } from '../../constants/text/vehicleForm';
import { space } from '../../constants/theme';
import { useDescriptionWriter } from '../../hooks/useDescriptionWriter';
import type { VehicleFormValues } from '../../utils/vehicleForm';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { Notice } from '../Notice';

export function DescriptionField() {
  const { control } = useFormContext<VehicleFormValues>();
  const writer = useDescriptionWriter();
  return (
    <View style={styles.field}>
      <FormField
        multiline
        control={control}
        name="description"
        label={fieldLabels.description}
        placeholder={descriptionText.placeholder}
        numberOfLines={8}
        onChangeText={writer.forgetUndo}
      />
      <View style={styles.tools}>
        <Button
          compact
          variant="secondary"
          icon={Sparkles}
          label={descriptionText.generate}
          busy={writer.isWriting}
          onPress={writer.generate}
        />
        <Length />
      </View>
      {writer.failure && <Notice message={writer.failure} />}
      {writer.isWritten && (
        <Notice
          tone="accent"
          message={descriptionText.generated}
          action={
            writer.undo && { label: descriptionText.undo, onPress: writer.undo }
          }
        />
      )}
    </View>
  );
}

function Length() {
  const { length } = useWatch<VehicleFormValues, 'description'>({
    name: 'description',
  });
  return (
    <AppText
      variant="monoSmall"
      color={length > LIMITS.description ? 'red' : 'textHint'}
    >
      {descriptionText.length(
        groupDigits(length),
        groupDigits(LIMITS.description),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.row },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
