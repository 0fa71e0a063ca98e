import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

export interface FoldedSectionProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  children: ReactNode;
}

/** Fields that seldom change. Once open it stays open, so it hides no edit or error. */
export function FoldedSection({ children, ...row }: FoldedSectionProps) {
  const [open, setOpen] = useState(false);
  return open ? (
    <Section title={row.title} style={styles.section}>
      {children}
    </Section>
  ) : (
    <Card flush>
      <ListRow
        {...row}
        aria-expanded={false}
        trailing={<ChevronDown size={sizes.icon} color={colors.textHint} />}
        onPress={() => setOpen(true)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.lg, marginVertical: space.sm },
});
