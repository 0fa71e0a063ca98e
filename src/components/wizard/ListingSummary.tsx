import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { wizardText } from '../../constants/text/wizard';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { formatAskingPrice } from '../../utils/askingPrice';
import { joinKnown } from '../../utils/draft';
import {
  vehicleFormSchema,
  type VehicleFormValues,
} from '../../utils/vehicleForm';
import { AppText } from '../AppText';
import { Card } from '../Card';

const listingSchema = vehicleFormSchema.omit({ description: true });

/** Summarizes the values of the earlier steps. */
export function ListingSummary() {
  const { getValues } = useFormContext<VehicleFormValues>();
  const format = useFormat();
  const { data: car } = listingSchema.safeParse(getValues());
  if (!car) {
    return null;
  }
  const { body, engine, transmission, drive } = car.specs;
  const facts = [
    car.exteriorColor,
    body,
    engine,
    transmission,
    drive,
    wizardText.features(car.features.length),
  ];
  return (
    <Card style={styles.card}>
      <AppText variant="kicker">{wizardText.summary}</AppText>
      <View style={styles.figures}>
        <AppText variant="figure">
          {formatAskingPrice(car.priceCents, format)}
        </AppText>
        <AppText variant="mono" color="textSecondary">
          {format.distance(car.mileage)}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {joinKnown(facts, ' · ')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, marginTop: space.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
