import knex from 'knex';
import memoize from 'lodash/memoize.js';
import pg from 'pg';

const { builtins } = pg.types;
const UUID_ARRAY_OID = 2951;

// Rows leave the driver in the wire format, so domain/ sees the same records here as on the phone.
pg.types.setTypeParser(builtins.TIMESTAMPTZ, text => new Date(text).toISOString());
pg.types.setTypeParser(builtins.DATE, text => text);
pg.types.setTypeParser(builtins.INT8, Number);
pg.types.setTypeParser(builtins.NUMERIC, Number);
// The driver's general array parser reads by character, which is slow for a room's member ids.
pg.types.setTypeParser(UUID_ARRAY_OID, text => (text === '{}' ? [] : text.slice(1, -1).split(',')));

const toSnakeCase = memoize(name => name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`));
const toCamelCase = memoize(name => name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()));

/** Renames the snake_case columns of `rows` to camelCase. Values, JSON included, are unchanged. */
const toRecords = rows => {
  if (rows[0] === null || typeof rows[0] !== 'object') return rows;
  const columns = Object.keys(rows[0]);
  const names = columns.map(column => toCamelCase(column));
  // Copies of one object share a V8 hidden class. Wide rows built key by key become dictionaries,
  // which take about three times as long to fill and serialize.
  const template = Object.fromEntries(names.map(name => [name, null]));
  return rows.map(row => {
    const record = { ...template };
    columns.forEach((column, index) => {
      record[names[index]] = row[column];
    });
    return record;
  });
};

export const toRecord = row => toRecords([row])[0];

const convertResult = result => {
  if (result instanceof pg.Result) return toRecords(result.rows);
  return Array.isArray(result) ? toRecords(result) : toRecord(result);
};

// JIT compilation takes far longer than any of these queries runs. A statement turns it off,
// because a connection pooler may refuse a startup option.
const disableJit = (connection, done) => connection.query('set jit = off', done);

/** A Knex pool that takes and returns camelCase names. `raw` resolves to an array of records. */
export const connectDatabase = connectionString =>
  knex({
    client: 'pg',
    connection: { connectionString, keepAlive: true },
    pool: { min: 0, max: 10, afterCreate: disableJit },
    // Knex would print plain text among the JSON lines on standard output.
    log: { warn: message => process.emitWarning(message) },
    acquireConnectionTimeout: 15_000,
    // Bound values can be residents' names or message text, which must not reach a log.
    compileSqlOnError: false,
    wrapIdentifier: (name, quote) => quote(toSnakeCase(name)),
    postProcessResponse: convertResult,
  });
