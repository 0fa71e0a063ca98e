import { useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';
import { space } from '../constants/theme';

/** Room for a field's label above it and its error below. */
const MARGIN = space.xl;

/** Scrolls fields, and keeps the focused one in sight when the keyboard takes room. */
export function FormScroll({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const field = TextInput.State.currentlyFocusedInput();
    if (field && content.current && layout.height > 0) {
      field.measureLayout(content.current, (_left, top, _width, height) => {
        const y = Math.min(top - MARGIN, top + height + MARGIN - layout.height);
        if (y > offset.current) {
          scroller.current?.scrollTo({ y });
        }
      });
    }
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
      onLayout={revealFocusedField}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={content} collapsable={false} style={[styles.fill, style]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
