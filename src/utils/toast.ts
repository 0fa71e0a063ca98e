import Toast from 'react-native-toast-message';
import type { Tone } from '../constants/theme';
import type { LabelledAction } from '../types/action';

const createToastFunction =
  (tone: Tone) => (message: string, action?: LabelledAction) =>
    Toast.show({ props: { tone, message, action } });

export const toast = {
  success: createToastFunction('green'),
  error: createToastFunction('red'),
  info: createToastFunction('accent'),
};
