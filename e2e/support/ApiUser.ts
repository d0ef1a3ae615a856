import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance, type Method } from 'axios';

import type { ApiSchemas } from '../../src/shared/domain/models';
import { API_URL } from './addresses';

interface SchemaNameByCollection {
  projects: 'Project';
  members: 'Member';
  'work-items': 'WorkItem';
  'work-teams': 'WorkTeam';
  'work-processes': 'WorkProcess';
  records: 'QualityRecord';
  'log-entries': 'LogEntry';
  drawings: 'Drawing';
}

type Collection = keyof SchemaNameByCollection;
type Resource<Name extends Collection> = ApiSchemas[SchemaNameByCollection[Name]];
type ResourceInput<Name extends Collection> =
  Name extends Exclude<Collection, 'records'>
    ? ApiSchemas[`${SchemaNameByCollection[Name]}Input`]
    : ApiSchemas['RecordInput'];

/** One user's access to the real API, for arranging data and checking results. */
export class ApiUser {
  readonly email: string;
  readonly name: string;
  private readonly http: AxiosInstance;

  constructor(email: string, name: string, token: string) {
    this.email = email;
    this.name = name;
    this.http = axios.create({
      baseURL: API_URL,
      headers: { Authorization: `Bearer ${token}` },
      validateStatus: null,
    });
  }

  /** Returns the response's body, and throws unless its status is 2xx. */
  async sendRequest<Result = unknown>(method: Method, url: string, body?: object) {
    const { status, data } = await this.http.request<Result>({ method, url, data: body });
    if (status >= 300) {
      throw new Error(`${method} ${url} returned ${status}: ${JSON.stringify(data)}`);
    }
    return data;
  }

  /** Creates a resource, or updates the one with `id`. */
  saveResource<Name extends Collection>(
    collection: Name,
    input: ResourceInput<Name>,
    id: string = randomUUID(),
  ) {
    return this.sendRequest<Resource<Name>>('PUT', `/${collection}/${id}`, input);
  }
}

/** Returns an address that no other test uses. */
export function generateEmail(name: string) {
  return `${name.toLowerCase().replaceAll(' ', '.')}.${randomUUID().slice(0, 6)}@example.com`;
}

/** Creates an account that has its profile, and activates the invitations to `email`. */
export async function createApiUser(
  name: string,
  { email = generateEmail(name), organisation = 'Valley Highways', canCreateProjects = false } = {},
) {
  const { data } = await axios.post(`${API_URL}/dev/sign-in`, { email, canCreateProjects });
  const user = new ApiUser(email, name, data.token);
  await user.sendRequest('PATCH', '/me', { displayName: name, organisation });
  return user;
}
