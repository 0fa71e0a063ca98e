import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../constants/text/common';
import { colors, radii, sizes, space } from '../constants/theme';
import { AppText } from './AppText';
import { InsideSheetContext } from './BareInput';
import { IconButton } from './IconButton';

export const SLIDE_MS = 220;
const SLIDE = { duration: SLIDE_MS };
const FULL_HEIGHT = ['100%'];

export interface SheetProps {
  visible: boolean;
  title: string;
  /** The user wants it closed. It stays for as long as `visible` does. */
  onClose: () => void;
  /** Takes the full height, for content that changes as the user types. */
  tall?: boolean;
  children: ReactNode;
}

export function SheetPanel({
  visible,
  title,
  onClose,
  tall = false,
  children,
}: SheetProps) {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [timesDraggedAway, setTimesDraggedAway] = useState(0);

  useEffect(() => {
    if (!visible) {
      sheet.current?.close();
    } else if (timesDraggedAway > 0) {
      // Its owner kept it open, perhaps to ask about unsaved text.
      const timer = setTimeout(() => sheet.current?.expand(), SLIDE_MS);
      return () => clearTimeout(timer);
    }
  }, [visible, timesDraggedAway]);

  const handleSlidOut = () => {
    if (visible) {
      setTimesDraggedAway(times => times + 1);
      onClose();
    }
  };

  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        enablePanDownToClose
        enableDynamicSizing={!tall}
        snapPoints={tall ? FULL_HEIGHT : undefined}
        topInset={insets.top + sizes.header}
        keyboardBlurBehavior="restore"
        backdropComponent={Scrim}
        backgroundComponent={Surface}
        handleComponent={Handle}
        onClose={handleSlidOut}
        style={{
          marginHorizontal: Math.max(0, (width - sizes.readableWidth) / 2),
        }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[
              styles.content,
              { paddingBottom: insets.bottom + space.gutter },
            ]}
          >
            <View style={styles.heading}>
              <AppText variant="section" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon={X}
                variant="raised"
                label={commonText.close}
                onPress={onClose}
              />
            </View>
            <InsideSheetContext value>{children}</InsideSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

function Scrim({ animatedIndex, style }: BottomSheetBackdropProps) {
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[style, styles.scrim, styles.untouchable, fade]} />
  );
}

function Surface({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.surface, styles.untouchable]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  surface: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: sizes.handleWidth,
    height: sizes.handleHeight,
    alignSelf: 'center',
    marginVertical: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.hairlineStrong,
  },
  content: { gap: space.md, paddingHorizontal: space.gutter },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
