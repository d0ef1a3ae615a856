import type { Knex } from 'knex';
import type { Role } from '../../src/members/schemas.js';
import type { ApiRequest } from './apiRequest.js';

/** The API needs these for its passkey routes. No connection is ever made to the domain. */
export const PASSKEY_SETTINGS = {
  PASSKEY_DOMAIN: 'kilopost.example.com',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERTIFICATE_FINGERPRINTS: [Array(32).fill('FB').join(':')],
};

/** A running API and one of its projects, in which sample requests create what they need. */
export interface SampleProject {
  apiUrl: string;
  ownerDatabase: Knex;
  authSecret: string;
  projectId: string;
  /** A work item of the level `unit`. */
  workItemId: string;
  /** The admin may create projects. Requests about an account are the contractor's. */
  users: Record<Role, { email: string; token: string }>;
}

/** Arranges what an operation needs, and returns a request that succeeds once. */
export type RequestBuilder = (project: SampleProject) => ApiRequest | Promise<ApiRequest>;
