import {
  inviteSchema,
  profileSchema,
  userSchema,
  workDetailsSchema,
} from '../../domain/accounts/index.js';
import { defineListQuery } from '../../domain/index.js';
import { inviteUser, resendInvite } from './invites.js';
import { getUser, listUsers, redactUser, updateUser } from './users.js';

const INVITES_PER_MINUTE = 1000;

export const userRoutes = [
  {
    method: 'GET',
    url: '/users',
    summary: 'List staff',
    permission: 'facility.read',
    query: defineListQuery(),
    handler: (context, { query }) => listUsers(context, query),
  },
  {
    method: 'GET',
    url: '/users/:id',
    summary: 'Get a member of staff',
    permission: 'facility.read',
    handler: async (context, { params }) => redactUser(context, await getUser(context, params.id)),
  },
  {
    method: 'POST',
    url: '/invites',
    summary: 'Add a member of staff and mail their invitation',
    permission: 'staff.manage',
    body: inviteSchema,
    status: 201,
    rateLimit: INVITES_PER_MINUTE,
    handler: (context, { body }) => inviteUser(context, body),
  },
  {
    method: 'POST',
    url: '/users/:id/resend-invite',
    summary: 'Mail a new invitation, replacing the earlier one',
    permission: 'staff.manage',
    rateLimit: INVITES_PER_MINUTE,
    handler: (context, { params }) => resendInvite(context, params.id),
  },
  {
    method: 'PATCH',
    url: '/users/:id',
    summary: 'Change or deactivate a member of staff',
    permission: 'staff.manage',
    body: userSchema,
    handler: (context, { params, body }) => updateUser(context, params.id, body),
  },
  {
    method: 'PATCH',
    url: '/users/:id/work-details',
    summary: "Change a person's weekly hours or phone number",
    permission: 'shifts.manage',
    body: workDetailsSchema,
    handler: (context, { params, body }) => updateUser(context, params.id, body),
  },
  {
    method: 'PATCH',
    url: '/profile',
    summary: "Change the caller's profile, language or notification choices",
    permission: 'profile.edit',
    body: profileSchema,
    handler: (context, { body }) => updateUser(context, context.user.id, body),
  },
];
