import type { LucideIcon } from 'lucide-react-native';

export interface LabelledAction {
  label: string;
  onPress: () => unknown;
  icon?: LucideIcon;
}
