import knex from 'knex';
import memoize from 'lodash/memoize.js';
import pg from 'pg';

const { builtins } = pg.types;

// Rows leave the driver in the wire format, so domain/ sees the same records here as on the phone.
pg.types.setTypeParser(builtins.TIMESTAMPTZ, text => new Date(text).toISOString());
pg.types.setTypeParser(builtins.DATE, text => text);
pg.types.setTypeParser(builtins.INT8, Number);
pg.types.setTypeParser(builtins.NUMERIC, Number);

const toSnakeCase = memoize(name => name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`));
const toCamelCase = memoize(name => name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()));

/** Renames a row's snake_case columns to camelCase. Values, JSON included, are unchanged. */
export const toRecord = row => {
  if (row === null || typeof row !== 'object') return row;
  const record = {};
  for (const column of Object.keys(row)) record[toCamelCase(column)] = row[column];
  return record;
};

const convertResult = result => {
  if (result instanceof pg.Result) return result.rows.map(toRecord);
  return Array.isArray(result) ? result.map(toRecord) : toRecord(result);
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
