import { createApp } from './app.js';
import { closeServices, openServices } from './services.js';
import { loadSettings } from './settings.js';

try {
  const settings = loadSettings();
  const services = await openServices(settings);
  const app = await createApp(services);
  const address = await app.listen({ host: settings.HOST, port: settings.PORT });
  process.stdout.write(`Wardlark is listening on ${address}\n`);

  const stopServer = async () => {
    await app.close();
    await closeServices(services);
  };
  process.once('SIGINT', stopServer).once('SIGTERM', stopServer);
} catch (error) {
  process.stderr.write(`Wardlark cannot start: ${error.message}\n`);
  process.exit(1);
}
