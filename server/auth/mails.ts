import { LIMITS } from '@lotlight/domain/limits';
import type { Mail } from '../mail/sendMail';

const LIFETIME = `It works once, for ${LIMITS.mailedCodeMinutes} minutes. Nobody will ever ask you for it.`;

export const resetCodeMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Your Lotlight password reset code',
  text: [
    'Enter this code in Lotlight to choose a new password:',
    code,
    LIFETIME,
    "If you didn't ask for it, ignore this email. Your password stays as it is.",
  ].join('\n\n'),
});

export const googleCodeMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Confirm your Google account for Lotlight',
  text: [
    'Enter this code in Lotlight to sign in with Google from now on:',
    code,
    LIFETIME,
    "If you didn't just choose Continue with Google, ignore this email.",
  ].join('\n\n'),
});
