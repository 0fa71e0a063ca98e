import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { AppText } from '../AppText';
import { FormScroll } from '../FormScroll';
import { LampLight } from './LampLight';
import { Wordmark } from './Wordmark';

export interface EntryLayoutProps {
  title: string;
  detail: string;
  children: ReactNode;
}

/** The frame of the screens that come before a session. */
export function EntryLayout({ title, detail, children }: EntryLayoutProps) {
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <LampLight />
      <FormScroll style={[styles.page, { paddingBottom }]}>
        <View style={styles.column}>
          <Wordmark />
          <View style={styles.heading}>
            <AppText variant="headline">{title}</AppText>
            <AppText color="textSecondary">{detail}</AppText>
          </View>
          {children}
        </View>
      </FormScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.section,
    paddingHorizontal: space.section,
  },
  column: { width: '100%', maxWidth: sizes.dialogWidth, gap: space.lg },
  heading: { gap: space.sm, marginTop: space.section, marginBottom: space.sm },
});
