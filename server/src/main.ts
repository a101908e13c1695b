import { loadConfig } from './config/config.js';
import { createApp } from './create-app.js';
import { assertDatabaseMigrated } from './database/migrate-database.js';
import { FoodsService } from './foods/foods.service.js';
import { logAndExit } from './logging/log-and-exit.js';
import { SystemClock } from './time/clock.js';

// Node also raises this event for an unhandled rejection and for a failure of the lines below.
process.on('uncaughtException', logAndExit);

const config = loadConfig(process.env);
await assertDatabaseMigrated(config.DATABASE_URL);
const app = await createApp({ config, clock: new SystemClock(), purchaseVerifier: null });
// By default Nest exits by raising the signal again, which has no effect on PID 1 of a container.
app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
await app.get(FoodsService).preloadCatalog();
await app.listen(config.PORT, config.HOST);
