import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/wardlark_dev';

const UNKNOWN_DATABASE = '3D000';

/** The address of the database `name` on the server at DATABASE_URL. */
export const getDatabaseUrl = name => {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
};

const runStatement = async (connectionString, statement) => {
  const client = new pg.Client(connectionString);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

export const createDatabase = name =>
  runStatement(getDatabaseUrl('postgres'), `create database ${pg.escapeIdentifier(name)}`);

export const dropDatabase = name =>
  runStatement(
    getDatabaseUrl('postgres'),
    `drop database ${pg.escapeIdentifier(name)} with (force)`
  );

export const createDatabaseIfMissing = () =>
  runStatement(DATABASE_URL, 'select 1').catch(error => {
    if (error.code !== UNKNOWN_DATABASE) throw error;
    return createDatabase(decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1)));
  });
