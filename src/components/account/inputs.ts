import { accountText } from '../../constants/text/account';
import type { TextFieldProps } from '../TextField';

export const emailInput = {
  label: accountText.email,
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const mailedCodeInput = {
  label: accountText.code,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  mono: true,
} satisfies TextFieldProps;
