import { ApiError } from '../../domain/index.js';
import { queueAccountCode, queueAccountCodes, redeemAccountCode } from './codes.js';
import { storePassword } from './passwords.js';
import { createSession } from './sessions.js';
import { createUsers, getUser, redactUser, updateUser } from './users.js';

/** Creates the users at once, so that they can be scheduled before they accept. */
export const inviteUsers = async (context, fieldsList) => {
  const addLanguage = fields => ({ ...fields, language: context.user.language });
  const users = await createUsers(context, fieldsList.map(addLanguage));
  const userIds = users.map(({ id }) => id);
  await queueAccountCodes(context, userIds, 'invite');
  return users;
};

export const inviteUser = async (context, fields) => {
  const [user] = await inviteUsers(context, [fields]);
  return redactUser(context, user);
};

export const resendInvite = async (context, userId) => {
  const user = await getUser(context, userId);
  if (!user.invitePending) {
    throw new ApiError(409, 'invite_accepted', `User ${userId} has accepted the invitation`);
  }
  if (!user.active) throw new ApiError(409, 'user_deactivated', `User ${userId} is deactivated`);
  await context.db('accountCodes').where({ userId }).delete();
  await queueAccountCode(context, userId, 'invite');
  return redactUser(context, user);
};

export const acceptInvite = async (context, { code, password, ...profile }) => {
  const user = await redeemAccountCode(context, code, 'invite');
  const facility = await context.db('facilities').where({ id: user.facilityId }).first();
  await storePassword(context, user, password);
  await updateUser({ ...context, user, facility }, user.id, { ...profile, invitePending: false });
  return createSession(context, user.id);
};
