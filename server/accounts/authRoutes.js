import {
  acceptInviteSchema,
  changePasswordSchema,
  forgotPasswordSchema,
  loginSchema,
  refreshTokenSchema,
  resetPasswordSchema,
} from '../../domain/accounts/index.js';
import { PUBLIC } from '../http/index.js';
import { acceptInvite } from './invites.js';
import { changePassword, logIn, requestPasswordReset, resetPassword } from './passwords.js';
import { refreshSession, revokeSession } from './sessions.js';

export const authRoutes = [
  {
    method: 'POST',
    url: '/auth/login',
    summary: 'Sign in',
    permission: PUBLIC,
    body: loginSchema,
    transaction: false,
    handler: logIn,
  },
  {
    method: 'POST',
    url: '/auth/accept-invite',
    summary: 'Accept an invitation and sign in',
    permission: PUBLIC,
    body: acceptInviteSchema,
    handler: (context, { body }) => acceptInvite(context, body),
  },
  {
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    permission: PUBLIC,
    body: refreshTokenSchema,
    handler: (context, { body }) => refreshSession(context, body.refreshToken),
  },
  {
    method: 'POST',
    url: '/auth/logout',
    summary: 'Revoke a refresh token and its access tokens',
    permission: PUBLIC,
    body: refreshTokenSchema,
    handler: (context, { body }) => revokeSession(context, body.refreshToken),
  },
  {
    method: 'POST',
    url: '/auth/forgot-password',
    summary: 'Mail a password reset code',
    permission: PUBLIC,
    body: forgotPasswordSchema,
    handler: (context, { body }) => requestPasswordReset(context, body.email),
  },
  {
    method: 'POST',
    url: '/auth/reset-password',
    summary: 'Set a password with a reset code and sign in',
    permission: PUBLIC,
    body: resetPasswordSchema,
    handler: (context, { body }) => resetPassword(context, body),
  },
  {
    method: 'POST',
    url: '/profile/password',
    summary: "Change the caller's password and sign out their other phones",
    permission: 'profile.edit',
    body: changePasswordSchema,
    transaction: false,
    handler: changePassword,
  },
];
