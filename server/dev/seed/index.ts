import type { Knex } from 'knex';
import { TEST_LOGINS } from '../testLogins.js';
import { planAirportRoad } from './content/airportRoad.js';
import { planEastRiver } from './content/eastRiver.js';
import { planQingshan } from './content/qingshan/project.js';
import { createSeedClient } from './writing/apiClient.js';
import type { SeedContext } from './writing/context.js';
import { writeProject } from './writing/writeProject.js';

/**
 * Creates the demo data. `content/` describes the projects as plans, with the builders in
 * `planning/`, and `writing/` sends those plans through the API at `apiUrl`.
 */
export async function seedDevDatabase(apiUrl: string, ownerDatabase: Knex): Promise<void> {
  const clientEntries = await Promise.all(
    Object.entries(TEST_LOGINS).map(async ([name, login]) => [
      name,
      await createSeedClient(apiUrl, login),
    ]),
  );
  const clients = Object.fromEntries(clientEntries) as SeedContext['clients'];

  const plans = [planQingshan(), planEastRiver(), planAirportRoad()];
  await Promise.all(plans.map(plan => writeProject({ clients, ownerDatabase }, plan)));
}
