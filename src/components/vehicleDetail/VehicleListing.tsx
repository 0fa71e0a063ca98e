import { SPEC_KEYS, type Vehicle } from '@lotlight/domain/vehicle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fieldLabels } from '../../constants/text/vehicleForm';
import { vehicleText } from '../../constants/text/vehicles';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { DealershipFormat } from '../../utils/dealershipFormat';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Section } from '../Section';
import { FactGrid, type Fact } from './FactGrid';

const FIRST_FEATURES = 16;

const specFacts = (car: Vehicle, format: DealershipFormat): Fact[] => [
  ...SPEC_KEYS.map(key => ({ label: fieldLabels[key], value: car.specs[key] })),
  { label: fieldLabels.exteriorColor, value: car.exteriorColor, kind: 'color' },
  { label: fieldLabels.interiorColor, value: car.interiorColor, kind: 'color' },
  { label: fieldLabels.inStockOn, value: format.date(car.inStockOn) },
  { label: fieldLabels.vin, value: car.vin, kind: 'code' },
  { label: fieldLabels.chassisNumber, value: car.chassisNumber, kind: 'code' },
];

export function VehicleListing({ vehicle }: { vehicle: Vehicle }) {
  const { features, description } = vehicle;
  const [shown, setShown] = useState(FIRST_FEATURES);
  const format = useFormat();
  return (
    <>
      <Section title={fieldLabels.specs}>
        <FactGrid facts={specFacts(vehicle, format)} />
      </Section>
      <Section title={fieldLabels.features}>
        {features.length > 0 ? (
          <View style={styles.features}>
            {features.slice(0, shown).map(feature => (
              <Chip key={feature} label={feature} />
            ))}
          </View>
        ) : (
          <AppText color="textHint">{vehicleText.noFeatures}</AppText>
        )}
        {features.length > shown && (
          <Button
            compact
            variant="ghost"
            label={vehicleText.allFeatures(features.length)}
            onPress={() => setShown(Infinity)}
          />
        )}
      </Section>
      <Section title={fieldLabels.description}>
        <AppText selectable color={description ? 'text' : 'textHint'}>
          {description || vehicleText.noDescription}
        </AppText>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  features: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
