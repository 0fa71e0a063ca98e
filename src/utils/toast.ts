import Toast from 'react-native-toast-message';
import type { Tone } from '../constants/theme';
import type { LabelledAction } from '../types/action';

const GLANCE_MS = 2500;
const READ_MS = 6000;

const showAs = (tone: Tone) => (message: string, action?: LabelledAction) =>
  Toast.show({
    type: 'notice',
    props: { tone, message, action },
    visibilityTime: action || tone === 'red' ? READ_MS : GLANCE_MS,
  });

export const toast = {
  success: showAs('green'),
  error: showAs('red'),
  info: showAs('accent'),
};
