import type {
  changePasswordSchema,
  forgotPasswordSchema,
  googleExchangeSchema,
  loginSchema,
  Membership,
  resetPasswordSchema,
  Session,
  User,
  userChangesSchema,
} from '@lotlight/domain/account';
import type { Page } from '@lotlight/domain/fields';
import type { z } from 'zod';
import type { Api } from './http/api';

export type Credentials = z.infer<typeof loginSchema>;
export type ResetRequest = z.infer<typeof forgotPasswordSchema>;
export type PasswordReset = z.infer<typeof resetPasswordSchema>;
export type PasswordChange = z.infer<typeof changePasswordSchema>;
export type GoogleExchange = z.infer<typeof googleExchangeSchema>;
export type UserChanges = z.infer<typeof userChangesSchema>;

export const logIn = (api: Api, credentials: Credentials) =>
  api.post<Session>('/auth/login', credentials);

export const exchangeGoogleCode = (api: Api, exchange: GoogleExchange) =>
  api.post<Session>('/auth/google/exchange', exchange);

export const requestResetCode = (api: Api, request: ResetRequest) =>
  api.post('/auth/forgot-password', request);

export const resetPassword = (api: Api, reset: PasswordReset) =>
  api.post<Session>('/auth/reset-password', reset);

export const changePassword = (api: Api, change: PasswordChange) =>
  api.post('/me/password', change);

export const getUser = (api: Api, signal: AbortSignal) =>
  api.get<User>('/me', { signal });

export const changeUser = (api: Api, changes: UserChanges) =>
  api.patch<User>('/me', changes);

export const listMemberships = async (api: Api, signal: AbortSignal) =>
  (await api.get<Page<Membership>>('/me/memberships', { signal })).items;
