import { ROLE_NAMES } from '@lotlight/domain/access';
import type { Membership } from '@lotlight/domain/account';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { accountText } from '../../constants/text/account';
import { colors, sizes, space } from '../../constants/theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Touchable } from '../Touchable';
import { Initials } from './Initials';

export interface MembershipRowProps {
  membership: Membership;
  active: boolean;
  onPress: () => void;
}

export function MembershipRow({
  membership: { dealership, role },
  active,
  onPress,
}: MembershipRowProps) {
  return (
    <Touchable onPress={onPress}>
      <Card style={[styles.row, active && styles.active]}>
        <Initials name={dealership.name} />
        <View style={styles.words}>
          <AppText variant="title">{dealership.name}</AppText>
          <View style={styles.standing}>
            <AppText variant="caption" color="textSecondary">
              {ROLE_NAMES[role]}
            </AppText>
            {active && <Badge tone="accent" label={accountText.current} />}
          </View>
        </View>
        <ChevronRight size={sizes.icon} color={colors.textHint} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  active: { borderColor: colors.accentEdge },
  words: { flex: 1, gap: space.xxs },
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
});
