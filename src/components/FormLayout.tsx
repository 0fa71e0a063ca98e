import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { FormScroll } from './FormScroll';

export interface FormLayoutProps {
  children: ReactNode;
  /** Pinned under the fields, and so above the keyboard. */
  actions?: ReactNode;
}

/** Fields at a readable width. `AppFrame` keeps it clear of the keyboard. */
export function FormLayout({ children, actions }: FormLayoutProps) {
  const paddingBottom = useBottomInset();
  return (
    <>
      <FormScroll
        style={[styles.column, styles.fields, !actions && { paddingBottom }]}
      >
        {children}
      </FormScroll>
      {actions ? (
        <View style={[styles.footer, { paddingBottom }]}>
          <View style={[styles.column, styles.actions]}>{actions}</View>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  fields: { gap: space.lg, paddingTop: space.md, paddingBottom: space.section },
  footer: {
    paddingTop: space.md,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
  actions: { gap: space.row },
});
