import pick from 'lodash/pick.js';

import { listPage, queryTable } from '../database/index.js';

/** Appends the caller's `{ before, after }` changes to the audit record. Each needs `after.id`. */
export const recordAudits = ({ db, facility, user, now }, resource, action, changes) =>
  db('auditEvents').insert(
    changes.map(({ before, after }) => ({
      facilityId: facility.id,
      userId: user?.id,
      at: now,
      resource,
      recordId: after.id,
      action,
      before,
      after,
    }))
  );

export const recordAudit = (context, resource, action, change) =>
  recordAudits(context, resource, action, [change]);

export const listAuditEvents = (context, query) => {
  const events = queryTable(context, 'auditEvents').where(pick(query, 'resource', 'recordId'));
  return listPage(events, query, { orderBy: ['seq'], order: 'desc', pageSize: 200 });
};
