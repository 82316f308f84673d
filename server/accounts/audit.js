import pick from 'lodash/pick.js';

import { listPage, queryTable } from '../database/index.js';

/** Appends the caller's change to the audit record. `after.id` identifies the changed record. */
export const recordAudit = ({ db, facility, user, now }, resource, action, { before, after }) =>
  db('auditEvents').insert({
    facilityId: facility.id,
    userId: user?.id,
    at: now,
    resource,
    recordId: after.id,
    action,
    before,
    after,
  });

export const listAuditEvents = (context, query) => {
  const events = queryTable(context, 'auditEvents').where(pick(query, 'resource', 'recordId'));
  return listPage(events, query, { orderBy: ['seq'], order: 'desc', pageSize: 200 });
};
