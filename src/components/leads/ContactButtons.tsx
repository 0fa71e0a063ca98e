import {
  CONTACT_WAYS,
  type ContactWay,
  type Lead,
} from '@lotlight/domain/lead';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { contactLabels } from '../../constants/text/leads';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useContactBuyer } from '../../hooks/useContactBuyer';
import { useSinglePress } from '../../hooks/useSinglePress';
import { contactLink } from '../../utils/contactLink';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export const CONTACT_ICONS = { call: Phone, text: MessageCircle, email: Mail };

export function ContactButtons({ lead }: { lead: Lead }) {
  const best = CONTACT_WAYS.find(way => contactLink(lead, way));
  return (
    <View style={styles.buttons}>
      {CONTACT_WAYS.map(way => (
        <ContactButton key={way} lead={lead} way={way} primary={way === best} />
      ))}
    </View>
  );
}

interface ContactButtonProps {
  lead: Lead;
  way: ContactWay;
  primary: boolean;
}

function ContactButton({ lead, way, primary }: ContactButtonProps) {
  const contact = useContactBuyer(lead);
  const link = contactLink(lead, way);
  const { handlePress } = useSinglePress(() => link && contact(way, link));
  const Icon = CONTACT_ICONS[way];
  const ink = primary ? 'onAccent' : 'text';
  return (
    <Touchable
      disabled={!link}
      onPress={handlePress}
      style={[styles.button, primary && styles.primary]}
    >
      <Icon size={sizes.icon} color={colors[ink]} />
      <AppText variant="label" color={ink}>
        {contactLabels[way]}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.row },
  button: {
    flex: 1,
    minHeight: sizes.emblem,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.row,
    borderRadius: radii.row,
    borderWidth: sizes.hairline,
    borderColor: colors.hairlineStrong,
    backgroundColor: colors.raised,
  },
  primary: { borderColor: colors.accent, backgroundColor: colors.accent },
});
