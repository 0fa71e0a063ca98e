import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { stepText, wizardText } from '../../constants/text/wizard';
import { space } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { WizardState } from '../../hooks/useWizard';
import { joinKnown } from '../../utils/draft';
import {
  IDENTITY_FIELDS,
  type VehicleFormValues,
} from '../../utils/vehicleForm';
import { AppText } from '../AppText';

export function StepHeading({
  step,
  index,
  count,
}: Pick<WizardState, 'step' | 'index' | 'count'>) {
  const { getValues } = useFormContext<VehicleFormValues>();
  const { title, lead } = stepText[step];
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <AppText variant="kicker">
        {wizardText.position(index + 1, count)}
      </AppText>
      <AppText variant="headline">{title}</AppText>
      {step !== 'vin' && (
        <AppText variant="bodyStrong" color="accent">
          {joinKnown(getValues(IDENTITY_FIELDS))}
        </AppText>
      )}
      <AppText color="textSecondary">{lead}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs, marginBottom: space.xs },
});
