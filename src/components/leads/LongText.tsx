import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { leadText } from '../../constants/text/leads';
import { sizes, space } from '../../constants/theme';
import { AppText, type AppTextProps } from '../AppText';
import { Touchable } from '../Touchable';

const FOLDED_LINES = 6;
const LONG_TEXT = 500;

/** Folds a long message, so that what follows it stays within reach. */
export function LongText({ text, ...look }: AppTextProps & { text: string }) {
  const [unfolded, setUnfolded] = useState(false);
  const isLong =
    text.length > LONG_TEXT || text.split('\n').length > FOLDED_LINES;
  return (
    <>
      <AppText
        selectable={!isLong || unfolded}
        numberOfLines={isLong && !unfolded ? FOLDED_LINES : undefined}
        {...look}
      >
        {text}
      </AppText>
      {isLong && (
        <Touchable
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          style={styles.toggle}
        >
          <AppText variant="label" color="accent">
            {unfolded ? leadText.showLess : leadText.showAll}
          </AppText>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    marginBottom: -space.row,
  },
});
