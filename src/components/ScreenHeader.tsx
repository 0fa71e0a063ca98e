import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../constants/text/common';
import { sizes, space } from '../constants/theme';
import { AppText } from './AppText';
import { DealershipPill } from './DealershipPill';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  /** Shows a back button: `true` leaves the screen. */
  back?: boolean | (() => void);
  actions?: ReactNode;
  /** Floats over the top of the content, for a screen that opens with a photo. */
  overlay?: boolean;
}

export function ScreenHeader({
  title,
  back,
  actions,
  overlay,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  // A pushed screen has its title in the bar; a tab has a headline below it.
  const barTitle = back ? title : undefined;
  const headline = back ? undefined : title;
  return (
    <View style={[overlay && styles.overlay, { paddingTop: top + space.xs }]}>
      <View style={styles.bar}>
        {back ? (
          <IconButton
            icon={ArrowLeft}
            label={commonText.back}
            variant={overlay ? 'overlay' : 'raised'}
            onPress={() => (back === true ? navigation.goBack() : back())}
          />
        ) : null}
        <View style={styles.middle}>
          {barTitle ? (
            <AppText
              variant="section"
              numberOfLines={2}
              style={styles.barTitle}
            >
              {barTitle}
            </AppText>
          ) : null}
          <DealershipPill overlay={overlay} />
        </View>
        {actions}
      </View>
      {headline ? (
        <AppText variant="headline" style={styles.headline}>
          {headline}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.xxs,
    pointerEvents: 'box-none',
  },
  barTitle: { flexShrink: 0, maxWidth: '65%' },
  headline: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
