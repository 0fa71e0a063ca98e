import type { VinOption } from '@lotlight/domain/vinSpecs';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { vinText } from '../../constants/text/wizard';
import { colors, radii, sizes, space } from '../../constants/theme';
import { joinKnown, pickedValues } from '../../utils/draft';
import type { VehicleFormValues } from '../../utils/vehicleForm';
import { AppText } from '../AppText';
import { FieldFrame } from '../FieldFrame';
import { Touchable } from '../Touchable';

export function TrimList({ options }: { options: VinOption[] }) {
  const { control, getValues, setValues, clearErrors } =
    useFormContext<VehicleFormValues>();
  const picked = useWatch({
    control,
    name: ['model', 'trim'],
    compute: ([model, trim]) =>
      options.findIndex(
        option => option.model === model && [trim, ''].includes(option.trim),
      ),
  });
  const handlePick = (option: VinOption) => {
    setValues(pickedValues(option, options, getValues()));
    clearErrors(['model', 'trim']);
  };
  return (
    <FieldFrame label={vinText.options}>
      <View role="radiogroup" aria-label={vinText.options} style={styles.list}>
        {options.map((option, index) => (
          <TrimRow
            key={index}
            option={option}
            selected={index === picked}
            onPress={() => handlePick(option)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface TrimRowProps {
  option: VinOption;
  selected: boolean;
  onPress: () => void;
}

function TrimRow({
  option: { model, trim, specs },
  selected,
  onPress,
}: TrimRowProps) {
  const Mark = selected ? CircleCheck : Circle;
  const summary = joinKnown([specs.body, specs.engine, specs.drive], ' · ');
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      <View style={styles.words}>
        <AppText variant="title">{joinKnown([model, trim])}</AppText>
        {summary ? (
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
        ) : null}
      </View>
      <Mark
        size={sizes.icon}
        color={selected ? colors.accent : colors.textHint}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.row },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.row,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.accentEdge,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1 },
});
