import { DEVELOPMENT_DATABASE_URL } from './databases.js';
import { prepareDatabase } from './prepare-database.js';
import { startDevServer } from './start-dev-server.js';

await prepareDatabase();
const server = await startDevServer({
  apiPort: Number(process.env.PORT ?? 3000),
  consolePort: Number(process.env.DEV_CONSOLE_PORT ?? 4010),
  environment: { ...process.env, DATABASE_URL: DEVELOPMENT_DATABASE_URL },
});

console.log(`API          ${server.apiUrl}`);
console.log(`Dev console  ${server.consoleUrl} (sign-in codes arrive here)`);
