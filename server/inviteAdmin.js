import { defineObject, EMAIL, parseBody } from '../domain/index.js';
import { createFacility, sendAccountCode } from './accounts/index.js';
import { closeServices, openServices } from './services.js';
import { loadSettings } from './settings.js';

try {
  const { email } = parseBody(defineObject({ email: EMAIL }), { email: process.argv[2] });
  const services = await openServices(loadSettings());
  const context = { ...services, db: services.database, now: services.clock.now() };
  const admin = await context.db.transaction(db => createFacility({ ...context, db }, email));
  // Sent directly, not queued: the server may not be running, and the operator sees any failure.
  await sendAccountCode(context, { userId: admin.id, purpose: 'invite' });
  await closeServices(services);
  process.stdout.write(`Invitation sent to ${email}\n`);
} catch (error) {
  process.stderr.write(`No invitation sent: ${error.message}\n`);
  process.stderr.write('Usage: npm run invite-admin -- EMAIL\n');
  process.exit(1);
}
