import { ScrollView, StyleSheet, View } from 'react-native';
import { commonText } from '../constants/text/common';
import { colors, radii, shadows, sizes, space } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { cancelDialog, useDialog } from '../stores/dialog';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

/** Shows the question that `confirm` or `choose` asked. */
export function Dialog() {
  const question = useDialog(state => state.question);
  useAnnouncement(question?.title);
  if (!question) {
    return null;
  }
  const { title, message, points, choices, cancelLabel, answer } = question;
  return (
    <Overlay label={title} onClose={cancelDialog}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.centre}
        keyboardShouldPersistTaps="handled"
      >
        <View onAccessibilityEscape={cancelDialog} style={styles.card}>
          <AppText variant="section">{title}</AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
          {points?.map(point => (
            <View key={point} style={styles.point}>
              <AppText aria-hidden color="accent">
                •
              </AppText>
              <AppText style={styles.pointText}>{point}</AppText>
            </View>
          ))}
          <View style={styles.choices}>
            {choices.map(({ label, variant }, index) => (
              <Button
                key={label}
                label={label}
                variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
                onPress={() => answer(index)}
              />
            ))}
            <Button
              variant="secondary"
              label={cancelLabel ?? commonText.cancel}
              onPress={cancelDialog}
            />
          </View>
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.section,
    paddingVertical: sizes.dock,
  },
  card: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    gap: space.sm,
    padding: space.section,
    borderRadius: radii.hero,
    borderWidth: sizes.hairline,
    borderColor: colors.hairlineStrong,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  point: { flexDirection: 'row', gap: space.sm },
  pointText: { flex: 1 },
  choices: { gap: space.row, marginTop: space.lg },
});
