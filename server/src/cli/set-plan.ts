import { z } from 'zod';
import { loadConfig } from '../config/config.js';
import { Database } from '../database/database.js';
import { SubscriptionRepository } from '../subscription/subscription.repository.js';
import { planSchema } from '../users/users.dto.js';

const parsedArguments = z.tuple([z.string(), planSchema]).safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  console.error('Usage: npm run plan:set -- USERNAME|EMAIL|PHONE free|pro');
  process.exit(2);
}
const [identifier, plan] = parsedArguments.data;

const database = new Database(loadConfig(process.env));
const repository = new SubscriptionRepository(database);
const userId = await repository.findUserId(identifier);
if (userId) {
  await database.runInTransaction(async () => {
    // An active purchase would undo this plan when it lapses.
    await repository.deactivatePurchases(userId);
    await repository.updatePlan(userId, plan);
  });
  console.log(`The plan of ${identifier} is now ${plan}.`);
} else {
  console.error(`No member has the username, email address or phone number ${identifier}.`);
  process.exitCode = 1;
}
await database.pool.end();
