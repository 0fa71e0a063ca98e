import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { editText } from '../../constants/text/vehicleForm';
import { colors, radii, sizes, space } from '../../constants/theme';
import type { Dispute } from '../../utils/vehicleConflict';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

const SIDES = ['theirs', 'yours'] as const;

interface ChoicesProps {
  disputes: Dispute[];
  /** Takes the disputes in which the other person's value is to stay. */
  onSettle: (conceded: Dispute[]) => unknown;
}

export interface ConflictSheetProps extends ChoicesProps {
  visible: boolean;
  onClose: () => void;
}

export function ConflictSheet({
  visible,
  onClose,
  ...choices
}: ConflictSheetProps) {
  return (
    <Sheet visible={visible} title={editText.conflictTitle} onClose={onClose}>
      <Choices {...choices} />
    </Sheet>
  );
}

function Choices({ disputes, onSettle }: ChoicesProps) {
  // Nothing is chosen at first: a hasty tap must drop nobody's work.
  const [kept, setKept] = useState<Record<string, (typeof SIDES)[number]>>({});
  return (
    <>
      <AppText color="textSecondary">{editText.conflictMessage}</AppText>
      {disputes.map(dispute => (
        <View
          key={dispute.label}
          role="radiogroup"
          aria-label={dispute.label}
          style={styles.dispute}
        >
          <AppText variant="kicker">{dispute.label}</AppText>
          {SIDES.map(side => {
            const chosen = kept[dispute.label] === side;
            const Mark = chosen ? CircleCheck : Circle;
            return (
              <Touchable
                key={side}
                role="radio"
                aria-checked={chosen}
                onPress={() => setKept({ ...kept, [dispute.label]: side })}
                style={[styles.side, chosen && styles.chosen]}
              >
                <View style={styles.words}>
                  <AppText variant="caption" color="textSecondary">
                    {editText[side]}
                  </AppText>
                  <AppText variant="bodyStrong">
                    {dispute[side] || editText.blank}
                  </AppText>
                </View>
                <Mark
                  size={sizes.icon}
                  color={chosen ? colors.accent : colors.textHint}
                />
              </Touchable>
            );
          })}
        </View>
      ))}
      <Button
        label={editText.saveChoices}
        disabled={disputes.some(({ label }) => !kept[label])}
        onPress={() =>
          onSettle(disputes.filter(({ label }) => kept[label] === 'theirs'))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  dispute: { gap: space.sm, marginVertical: space.xs },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.row,
    borderRadius: radii.row,
    borderWidth: sizes.hairline,
    borderColor: colors.hairlineStrong,
    backgroundColor: colors.sunken,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  words: { flex: 1 },
});
