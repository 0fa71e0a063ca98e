import Check from 'lucide-react-native/icons/check';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { vinText } from '../../constants/text/wizard';
import { space } from '../../constants/theme';
import { joinKnown } from '../../utils/draft';
import type { VehicleFormValues } from '../../utils/vehicleForm';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';

export function IdentityCard() {
  const { control } = useFormContext<VehicleFormValues>();
  const title = joinKnown(
    useWatch({ control, name: ['year', 'make', 'model'] }),
  );
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <AppText variant="kicker" color="green">
          {vinText.valid}
        </AppText>
        <AppText variant="section">{title || vinText.unknownVehicle}</AppText>
      </View>
      <IconDisc icon={Check} tone="green" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
