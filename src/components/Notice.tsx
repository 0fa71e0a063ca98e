import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, space, tones, type Tone } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { LabelledAction } from '../types/action';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const ICONS = {
  red: CircleAlert,
  amber: CircleAlert,
  green: CircleCheck,
  accent: Info,
  neutral: Info,
};

export interface NoticeProps {
  message: string;
  tone?: Tone;
  action?: LabelledAction;
}

/** A tinted line of text. A red one is read out as it appears. */
export function Notice({ message, tone = 'red', action }: NoticeProps) {
  const { ink, tint } = tones[tone];
  const Icon = ICONS[tone];
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon size={sizes.icon} color={ink} />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" style={{ color: ink }}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    paddingHorizontal: space.md,
    borderRadius: radii.input,
  },
  message: { flex: 1, paddingVertical: space.md },
  action: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '40%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
