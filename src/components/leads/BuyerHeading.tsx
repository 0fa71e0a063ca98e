import type { Lead } from '@lotlight/domain/lead';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { leadText } from '../../constants/text/leads';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { LeadBadges } from './LeadBadges';

const LONG_NAME = 24;

export function BuyerHeading({ lead }: { lead: Lead }) {
  const navigation = useNavigation();
  const { ago } = useFormat();
  const now = useNow();
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <AppText variant="kicker" color="accent" numberOfLines={2}>
          {[lead.source, ago(lead.inquiredAt, now)].filter(Boolean).join(' · ')}
        </AppText>
        <AppText
          variant={lead.buyerName.length > LONG_NAME ? 'section' : 'headline'}
        >
          {lead.buyerName}
        </AppText>
        <View style={styles.badges}>
          <LeadBadges lead={lead} now={now} />
        </View>
      </View>
      {!lead.erasedAt && (
        <IconButton
          variant="raised"
          icon={Pencil}
          label={leadText.edit}
          onPress={() => navigation.navigate('EditLead', { leadId: lead.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.xxs,
  },
});
