import pick from 'lodash/pick.js';

import { createNotFoundError, hasPermission } from '../../domain/index.js';
import { listPage, queryTable } from '../database/index.js';
import { whereParty } from './requestOutcomes.js';

export const canDecide = ({ user }) => hasPermission(user, 'requests.decide');

export const queryVisibleRequests = context => {
  const requests = queryTable(context, 'shiftRequests');
  return canDecide(context) ? requests : requests.modify(whereParty, context.user.id);
};

export const getVisibleRequest = async (context, id) => {
  const request = await queryVisibleRequests(context).where({ id }).first();
  if (!request) throw createNotFoundError('shiftRequests', id);
  return request;
};

export const listRequests = (context, query) => {
  const requests = queryVisibleRequests(context).where(pick(query, 'status', 'shiftId'));
  if (query.decidedFrom) requests.where('decidedAt', '>=', query.decidedFrom);
  if (query.timeOffFrom) requests.where({ type: 'time_off' }).where('to', '>=', query.timeOffFrom);
  return listPage(requests, query, { orderBy: ['createdAt', 'id'] });
};

/** Staff see their own time off, and the approved dates of those who share a department. */
export const listTimeOff = (context, query) => {
  const { db, user } = context;
  const entries = queryTable(context, 'timeOff');
  if (query.from) entries.where('to', '>=', query.from);
  if (query.to) entries.where('from', '<=', query.to);
  if (!canDecide(context)) {
    const colleagueIds = db('userDepartments')
      .whereIn('departmentId', user.departmentIds)
      .select('userId');
    entries.where(visible =>
      visible
        .where({ status: 'approved' })
        .whereIn('userId', colleagueIds)
        .orWhere({ userId: user.id })
    );
  }
  return listPage(entries, query);
};
