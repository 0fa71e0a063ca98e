import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/text/common';
import { vinText, wizardText } from '../../constants/text/wizard';
import { space } from '../../constants/theme';
import { useJustShown } from '../../hooks/useJustShown';
import { useOnline } from '../../hooks/useOnline';
import type { WizardState } from '../../hooks/useWizard';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

export function StepActions({ wizard }: { wizard: WizardState }) {
  const { source, lookup, duplicateId, decode, enterManually } =
    wizard.identification;
  const online = useOnline();
  // A double tap on Next must not skip a step, or land on Save.
  const justShown = useJustShown();
  const isLast = wizard.index === wizard.count - 1;

  const back = wizard.index > 0 && {
    label: commonText.back,
    onPress: wizard.back,
  };
  const onward: ButtonProps = isLast
    ? {
        label: wizardText.save,
        icon: Check,
        disabled: !online,
        onPress: wizard.save,
      }
    : {
        label: wizardText.next,
        disabled: lookup?.status === 'loading' || Boolean(duplicateId),
        onPress: wizard.next,
      };
  const [aside, main] = source
    ? [back, onward]
    : [
        { label: vinText.manual, onPress: enterManually },
        { label: vinText.decode, onPress: () => decode() },
      ];

  return (
    <>
      {isLast && !online && (
        <Notice tone="amber" message={wizardText.offline} />
      )}
      <View style={[styles.row, justShown && styles.inert]}>
        {aside && (
          <Button variant="secondary" style={styles.aside} {...aside} />
        )}
        <Button style={styles.main} {...main} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.row },
  inert: { pointerEvents: 'none' },
  aside: { flexGrow: 1 },
  main: { flexGrow: 4 },
});
