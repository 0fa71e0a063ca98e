import {
  LEAD_STATUSES,
  type LeadCounts,
  type LeadStatus,
} from '@lotlight/domain/lead';
import { groupDigits } from '@lotlight/domain/numbers';
import { StyleSheet, View } from 'react-native';
import { leadStatusLabels } from '../../constants/text/leads';
import { colors, radii, sizes, space } from '../../constants/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface StatusSegmentsProps {
  label: string;
  value: LeadStatus | undefined;
  onChange: (status: LeadStatus) => void;
  /** Tabs have a line for their counts. */
  role: 'tab' | 'radio';
  counts?: LeadCounts;
}

/** All five statuses in one strip, with none scrolled out of sight. */
export function StatusSegments({
  label,
  value,
  onChange,
  role,
  counts,
}: StatusSegmentsProps) {
  const areTabs = role === 'tab';
  return (
    <View
      role={areTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.strip}
    >
      {LEAD_STATUSES.map(status => {
        const chosen = status === value;
        return (
          <Touchable
            key={status}
            role={role}
            aria-selected={areTabs ? chosen : undefined}
            aria-checked={areTabs ? undefined : chosen}
            onPress={() => onChange(status)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <AppText variant="label" color={chosen ? 'accent' : 'text'}>
              {leadStatusLabels[status]}
            </AppText>
            {areTabs && (
              <AppText
                variant="monoSmall"
                color={chosen ? 'accent' : 'textSecondary'}
              >
                {counts ? groupDigits(counts[status]) : '–'}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: radii.row,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radii.input,
    borderWidth: sizes.hairline,
    borderColor: colors.clear,
  },
  chosen: {
    borderColor: colors.accentEdge,
    backgroundColor: colors.accentTint,
  },
});
