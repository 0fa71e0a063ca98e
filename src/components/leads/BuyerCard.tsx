import type { Lead } from '@lotlight/domain/lead';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { leadText } from '../../constants/text/leads';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { CONTACT_ICONS } from './ContactButtons';
import { LongText } from './LongText';

/** How to reach the buyer, and what they wrote. */
export function BuyerCard({ lead }: { lead: Lead }) {
  const { date } = useFormat();
  if (lead.erasedAt) {
    return (
      <Notice tone="neutral" message={leadText.erasedOn(date(lead.erasedAt))} />
    );
  }
  return (
    <Card style={styles.card}>
      <Detail
        icon={CONTACT_ICONS.call}
        value={lead.buyerPhone}
        missing={leadText.noPhone}
      />
      <Detail
        icon={CONTACT_ICONS.email}
        value={lead.buyerEmail}
        missing={leadText.noEmail}
      />
      {lead.message ? (
        <View style={styles.message}>
          <LongText text={lead.message} />
        </View>
      ) : null}
      {lead.details ? (
        <View style={styles.message}>
          <AppText variant="label">{leadText.details}</AppText>
          <LongText
            text={lead.details}
            variant="caption"
            color="textSecondary"
          />
        </View>
      ) : null}
    </Card>
  );
}

interface DetailProps {
  icon: LucideIcon;
  value: string | null;
  missing: string;
}

function Detail({ icon: Icon, value, missing }: DetailProps) {
  return (
    <View style={styles.detail}>
      <Icon size={sizes.iconSmall} color={colors.textSecondary} />
      <AppText
        selectable
        variant={value ? 'mono' : 'caption'}
        color={value ? 'text' : 'textHint'}
        style={styles.value}
      >
        {value ?? missing}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, borderRadius: radii.row },
  detail: { flexDirection: 'row', alignItems: 'center', gap: space.row },
  value: { flex: 1, minWidth: 0 },
  message: {
    marginTop: space.xs,
    paddingTop: space.md,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.hairline,
  },
});
