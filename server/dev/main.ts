import { Database } from '../src/database/database.js';
import { DEVELOPMENT_DATABASE_URL } from './databases.js';
import { prepareDatabase } from './prepare-database.js';
import { PERSONAS } from './seed/personas.js';
import { seedPersonas } from './seed/seed-personas.js';
import { startDevServer } from './start-dev-server.js';

await prepareDatabase();
const server = await startDevServer({
  apiPort: Number(process.env.PORT ?? 3000),
  consolePort: Number(process.env.DEV_CONSOLE_PORT ?? 4010),
  environment: { ...process.env, DATABASE_URL: DEVELOPMENT_DATABASE_URL },
});
await seedPersonas(server.app.get(Database), server.clock.now());

for (const { email, description } of PERSONAS)
  console.log(`Test login   ${email} (${description})`);
console.log(`API          ${server.apiUrl}`);
console.log(`Dev console  ${server.consoleUrl} (sign-in codes arrive here)`);
