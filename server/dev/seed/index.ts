import { TEST_LOGINS } from '../testLogins.js';
import { planAirportRoad } from './content/airportRoad.js';
import { planEastRiver } from './content/eastRiver.js';
import { planQingshan } from './content/qingshan/project.js';
import { createSeedClient, type SeedTarget } from './writing/apiClient.js';
import type { SeedContext } from './writing/context.js';
import { writeProject } from './writing/writeProject.js';

/**
 * Creates the demo data. `content/` describes the projects as plans, with the builders in
 * `planning/`, and `writing/` sends those plans through the API.
 */
export async function seedDevDatabase(target: SeedTarget): Promise<void> {
  const clientEntries = await Promise.all(
    Object.entries(TEST_LOGINS).map(async ([name, login]) => [
      name,
      await createSeedClient(target, login),
    ]),
  );
  const clients = Object.fromEntries(clientEntries) as SeedContext['clients'];

  const context = { clients, ownerDatabase: target.ownerDatabase };
  const plans = [planQingshan(), planEastRiver(), planAirportRoad()];
  await Promise.all(plans.map(plan => writeProject(context, plan)));
}
