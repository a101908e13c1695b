import { loadConfig } from './config/config.js';
import { createApp } from './create-app.js';
import { SystemClock } from './time/clock.js';

const config = loadConfig(process.env);
const app = await createApp({ config, clock: new SystemClock(), purchaseVerifier: null });
app.enableShutdownHooks();
await app.listen(config.PORT, config.HOST);
