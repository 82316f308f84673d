import { ApiError, DATE, defineListQuery } from '../../domain/index.js';
import {
  dismissalSchema,
  noteSchema,
  requestQuerySchema,
  requestSchema,
} from '../../domain/scheduling/index.js';
import { listPage } from '../database/index.js';
import { listSwapOptions } from './candidates.js';
import {
  acceptRequest,
  approveRequest,
  cancelTimeOff,
  declineRequest,
  denyRequest,
  retractAcceptance,
  withdrawRequest,
} from './decisions.js';
import { dismissNotices, queryOwnNotices } from './notices.js';
import { getVisibleRequest, listRequests, listTimeOff } from './requestReads.js';
import { createRequest } from './requests.js';
import { reviewRequest } from './reviews.js';

const defineAction = (name, permission, runAction, summary) => ({
  method: 'POST',
  url: `/shift-requests/:id/${name}`,
  summary,
  permission,
  body: noteSchema,
  handler: (context, { params, body }) => runAction(context, params.id, body),
});

// The transaction ends before the error is thrown, so that an expired request stays closed.
const approveOrExpire = async (context, id, body) => {
  const request = await context.db.transaction(db => approveRequest({ ...context, db }, id, body));
  if (request.status === 'approved') return request;
  throw new ApiError(409, 'request_expired', `Request ${id} is past its deadline and was closed`);
};

export const requestRoutes = [
  {
    method: 'GET',
    url: '/shift-requests',
    summary: "List the caller's requests, or all for a manager",
    permission: 'requests.create',
    query: requestQuerySchema,
    handler: (context, { query }) => listRequests(context, query),
  },
  {
    method: 'GET',
    url: '/shift-requests/:id',
    summary: 'Get a request',
    permission: 'requests.create',
    handler: (context, { params }) => getVisibleRequest(context, params.id),
  },
  {
    method: 'POST',
    url: '/shift-requests',
    summary: 'Ask for a swap, drop, pickup or time off, or report sickness',
    permission: 'requests.create',
    body: requestSchema,
    status: 201,
    handler: (context, { body }) => createRequest(context, body),
  },
  {
    method: 'GET',
    url: '/shift-requests/:id/review',
    summary: 'Show what approving a request would change',
    permission: 'requests.decide',
    handler: (context, { params }) => reviewRequest(context, params.id),
  },
  {
    ...defineAction('approve', 'requests.decide', approveOrExpire, 'Approve a request'),
    transaction: false,
  },
  defineAction('deny', 'requests.decide', denyRequest, 'Deny a request'),
  defineAction('withdraw', 'requests.create', withdrawRequest, "Withdraw the caller's request"),
  defineAction('cancel', 'requests.create', cancelTimeOff, 'Cancel approved time off'),
  defineAction('accept', 'requests.create', acceptRequest, 'Accept a swap'),
  defineAction('decline', 'requests.create', declineRequest, 'Decline a swap, which closes it'),
  defineAction('retract-acceptance', 'requests.create', retractAcceptance, 'Undo an acceptance'),
  {
    method: 'GET',
    url: '/shifts/:id/swap-options',
    summary: "List the colleagues who could take or trade the caller's shift",
    permission: 'requests.create',
    handler: (context, { params }) => listSwapOptions(context, params.id),
  },
  {
    method: 'GET',
    url: '/time-off',
    summary: 'List the dates of pending and approved time off',
    permission: 'shifts.read',
    query: defineListQuery({ from: DATE, to: DATE }),
    handler: (context, { query }) => listTimeOff(context, query),
  },
  {
    method: 'GET',
    url: '/schedule-notices',
    summary: "List the caller's notices",
    permission: 'shifts.read',
    query: defineListQuery(),
    handler: (context, { query }) =>
      listPage(queryOwnNotices(context), query, { orderBy: ['createdAt', 'id'] }),
  },
  {
    method: 'POST',
    url: '/schedule-notices/dismiss',
    summary: "Delete the caller's notices",
    permission: 'shifts.read',
    body: dismissalSchema,
    handler: (context, { body }) => dismissNotices(context, body.ids),
  },
];
