export const EVENT_CHANNEL = 'wardlark_events';

// A NOTIFY payload is limited to 8,000 bytes, which holds about 200 UUIDs.
export const MAX_IDS_PER_LIST = 90;

/** Sends `event`, which has a `type`, to every server process when the transaction commits. */
export const publishEvent = ({ db }, event) =>
  db.raw('select pg_notify(?, ?)', [EVENT_CHANNEL, JSON.stringify(event)]);

/**
 * Tells phones to fetch the records `ids` again, or the whole resource when `ids` is omitted.
 * `audience` limits it to `{ userIds, permission }`: those users and that permission's holders.
 */
export const publishChange = async (context, resource, ids = undefined, audience = undefined) => {
  if (ids?.length === 0) return;
  const isAudienceTooLarge = audience?.userIds?.length > MAX_IDS_PER_LIST;
  await publishEvent(context, {
    type: 'records.changed',
    facilityId: context.facility.id,
    resource,
    ids: isAudienceTooLarge || ids?.length > MAX_IDS_PER_LIST ? undefined : ids,
    audience: isAudienceTooLarge ? undefined : audience,
  });
};

/** Closes the user's sockets, or only those of `sessionId`, so that they authenticate again. */
export const publishAccessChange = (context, userId, sessionId = undefined) =>
  publishEvent(context, { type: 'access.changed', userId, sessionId });
