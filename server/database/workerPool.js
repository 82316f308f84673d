import noop from 'lodash/noop.js';
import pg from 'pg';

/**
 * A pg pool for Graphile Worker, which the caller ends. A pool that Graphile Worker creates loses
 * its error listener while its connections are still closing, so an error then ends the process.
 */
export const createWorkerPool = ({ connectionString, maxConnections, onIdleError = noop }) =>
  new pg.Pool({ connectionString, max: maxConnections, keepAlive: true })
    .on('error', onIdleError)
    // A checked-out client also reports its error by rejecting its next query.
    .on('connect', client => client.on('error', noop));
