import type { GoogleFailure } from '@lotlight/domain/account';
import { LIMITS } from '@lotlight/domain/limits';

const googleFailures: Record<GoogleFailure, string> = {
  cancelled: 'Google sign-in was cancelled.',
  unknown_account:
    'No Lotlight account uses that Google address. Ask your dealership’s owner to invite you.',
  unavailable: 'Google sign-in isn’t set up here. Use your password.',
  failed: 'Google sign-in didn’t work. Try again, or use your password.',
};

export const accountText = {
  welcome: 'Your lot, in hand.',
  welcomeDetail: 'Sign in with the account that your dealership gave you.',
  email: 'Email',
  password: 'Password',
  showPassword: 'Show characters',
  hidePassword: 'Hide characters',
  signIn: 'Sign in',
  or: 'or',
  sessionExpired: 'Your session has ended. Sign in again.',

  google: 'Continue with Google',
  googleFailures,
  noBrowser: 'Couldn’t open a browser on this device.',
  confirmTitle: 'Check your email',
  confirmDetail:
    'To link this Google account, enter the code that we just sent you. You only do this once.',
  code: 'Code from the email',
  confirm: 'Confirm',

  forgot: 'Forgot password?',
  recoverTitle: 'Reset your password',
  recoverDetail: 'We’ll email you a code to set a new one.',
  sendCode: 'Send code',
  codeSent: (email: string) =>
    `If ${email} has an account, a code is on its way.`,
  resend: 'Send a new code',
  resent: 'A new code is on its way',
  setPassword: 'Set password and sign in',
  backToSignIn: 'Back to sign-in',

  currentPassword: 'Current password',
  newPassword: 'New password',
  passwordRule: `At least ${LIMITS.shortestPassword} characters. A few words work well.`,
  changePassword: 'Change password',
  changePasswordDetail: 'Your other devices will be signed out.',
  savePassword: 'Save password',
  passwordChanged: 'Password changed',

  switcherTitle: 'Choose a dealership',
  signedInAs: (email: string) => `Signed in as ${email}`,
  current: 'Current',
  noAccess: 'No dealership access',
  noAccessDetail: (email: string) =>
    `Ask your dealership’s owner to invite ${email}.`,
  checkAgain: 'Check again',
  accessLost: (dealership: string) =>
    `You no longer have access to ${dealership}`,
  leadOutOfReach: 'You don’t have access to that lead',
  signOut: 'Sign out',
} as const;
