import { connectDatabase, migrateDatabase } from './database/index.js';
import { createMailer } from './mail/index.js';
import { createMediaStore } from './media/index.js';

const systemClock = { now: () => new Date().toISOString() };

/** Migrates the database and opens the real parts that the server is built from. */
export const openServices = async settings => {
  await migrateDatabase(settings.DATABASE_URL).catch(error => {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`);
  });
  return {
    settings,
    clock: systemClock,
    mediaStore: await createMediaStore(settings.MEDIA_DIR),
    database: connectDatabase(settings.DATABASE_URL),
    mailer: createMailer(settings),
  };
};

export const closeServices = async ({ database, mailer }) => {
  mailer.close();
  await database.destroy();
};
