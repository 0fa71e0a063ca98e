import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { leadText } from '../../constants/text/leads';
import { sizes, space } from '../../constants/theme';
import { splitText } from '../../utils/splitText';
import { AppText, type AppTextProps } from '../AppText';
import { Touchable } from '../Touchable';

const COLLAPSED_LINE_COUNT = 6;
const COLLAPSIBLE_LENGTH = 500;

/** Collapses a long `text`, so that the controls below it stay close. */
export function LongText({
  text,
  ...textProps
}: AppTextProps & { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    text.length > COLLAPSIBLE_LENGTH ||
    text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <>
      {isCollapsible && !isExpanded ? (
        <AppText numberOfLines={COLLAPSED_LINE_COUNT} {...textProps}>
          {text}
        </AppText>
      ) : (
        // iOS draws each Text into one bitmap, and renders nothing if it is too tall.
        splitText(text).map((chunk, index) => (
          <AppText key={index} selectable {...textProps}>
            {chunk.replace(/\n$/, '')}
          </AppText>
        ))
      )}
      {isCollapsible && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="label" color="accent">
            {isExpanded ? leadText.showLess : leadText.showAll}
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
