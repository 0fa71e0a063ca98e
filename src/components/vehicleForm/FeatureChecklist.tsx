import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { vehicleFormText } from '../../constants/text/vehicleForm';
import { space } from '../../constants/theme';
import { FEATURE_GROUPS } from '../../constants/vehicleChoices';
import {
  customFeatures,
  hasFeature,
  withFeatures,
  withoutFeatures,
} from '../../utils/features';
import type { VehicleFormValues } from '../../utils/vehicleForm';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { CustomFeatureField } from './CustomFeatureField';

export function FeatureChecklist() {
  const { getValues } = useFormContext<VehicleFormValues>();
  const chosenCustom = () => customFeatures(getValues('features'));
  // An unticked custom feature stays on offer, so that a slip can be undone.
  const [custom, setCustom] = useState(chosenCustom);
  return (
    <>
      {FEATURE_GROUPS.map(group => (
        <FeatureGroup key={group.name} {...group} />
      ))}
      {custom.length > 0 && (
        <FeatureGroup name={vehicleFormText.otherFeatures} features={custom} />
      )}
      <CustomFeatureField
        onAdded={() => setCustom(withFeatures(custom, chosenCustom()))}
      />
    </>
  );
}

function FeatureGroup({
  name,
  features,
}: {
  name: string;
  features: string[];
}) {
  return (
    <View role="group" aria-label={name} style={styles.group}>
      <AppText variant="kicker">{name}</AppText>
      <View style={styles.chips}>
        {features.map(feature => (
          <FeatureBox key={feature} feature={feature} />
        ))}
      </View>
    </View>
  );
}

function FeatureBox({ feature }: { feature: string }) {
  const { control, getValues, setValue } = useFormContext<VehicleFormValues>();
  const ticked = useWatch({
    control,
    name: 'features',
    compute: features => hasFeature(features, feature),
  });
  const handlePress = () =>
    setValue(
      'features',
      (ticked ? withoutFeatures : withFeatures)(getValues('features'), [
        feature,
      ]),
      {
        shouldDirty: true,
        shouldValidate: true,
      },
    );
  return (
    <Chip
      role="checkbox"
      label={feature}
      icon={ticked ? Check : Plus}
      selected={ticked}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
