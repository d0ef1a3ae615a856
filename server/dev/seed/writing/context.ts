import type { Knex } from 'knex';
import type { LoginName } from '../../testLogins.js';
import type { SeedClient } from './apiClient.js';

export interface SeedContext {
  clients: Record<LoginName, SeedClient>;
  /** Bypasses every policy and grant. It only backdates the timestamps that the server sets. */
  ownerDatabase: Knex;
}

export interface ProjectContext extends SeedContext {
  projectId: string;
}
