import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { LocalDatabase } from '../../src/shared/infrastructure/database/LocalDatabase';
import { openLocalDatabase } from '../../src/shared/infrastructure/database/openLocalDatabase';
import {
  memberTable,
  projectTable,
  pullStateTable,
  recordDocumentTable,
  workItemTable,
  workTeamTable,
} from '../../src/shared/infrastructure/database/schema';
import { createPhone, FakeServer } from '..';

// The names and ids in this file are those of release 1.0.0, and must not follow later code.

const getFixtureId = (number: number): string =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

const USER_ID = getFixtureId(1);
export const CONTRACTOR_PROJECT_ID = getFixtureId(2);
export const SUPERVISOR_PROJECT_ID = getFixtureId(3);
export const INSTRUCTION_ID = getFixtureId(5);

const JPEG_TEXT = '\xff\xd8\xff\xd9';
const TEXT_BY_FILE_NAME = {
  [`${getFixtureId(6)}.original.jpg`]: JPEG_TEXT,
  [`${getFixtureId(7)}.original.jpg`]: JPEG_TEXT,
  [`${getFixtureId(8)}.original.jpg`]: JPEG_TEXT,
  [`${getFixtureId(9)}.original.jpg`]: JPEG_TEXT,
  [`${getFixtureId(10)}.original.pdf`]: '%PDF-1.4\n%%EOF',
};

const STATEMENTS = readFileSync(join(__dirname, 'phone-1.0.0.sql'), 'utf8')
  .trim()
  .split(/;\r?\n/);

/** Gives the server what the phone last pulled from it. */
function seedServer({ state }: FakeServer, database: LocalDatabase): void {
  for (const row of database.select().from(projectTable).all()) state.project.set(row.id, row);
  for (const row of database.select().from(memberTable).all()) state.member.set(row.id, row);
  for (const row of database.select().from(workItemTable).all()) state.workItem.set(row.id, row);
  for (const row of database.select().from(workTeamTable).all()) state.workTeam.set(row.id, row);
  for (const { id, data } of database.select().from(recordDocumentTable).all()) {
    state.record.set(id, data);
  }
  for (const { projectId, cursor } of database.select().from(pullStateTable).all()) {
    const [, nonce = ''] = cursor.split(':');
    state.changeByNonce.set(nonce, { projectId, entity: 'member', id: nonce });
  }
}

/** Returns a phone with the session, database and files of release 1.0.0, and its server. */
export async function createReleasedPhone() {
  const server = new FakeServer();
  const user = server.signIn('li.wei@example.com', {
    id: USER_ID,
    displayName: 'Li Wei',
    organisation: 'Northern Roadworks',
  });
  const phone = createPhone(server, user);
  for (const [fileName, text] of Object.entries(TEXT_BY_FILE_NAME)) {
    const bytes = new Uint8Array(Buffer.from(text, 'latin1'));
    await phone.fileStore.writeBytes(`users/${USER_ID}/${fileName}`, bytes);
  }

  const client = await phone.openSqliteClient(`user-${USER_ID}.db`);
  for (const statement of STATEMENTS) client.prepareSync(statement).executeSync([]);
  const contentRows = client
    .prepareSync(`select title, json_extract(payload, '$.content') as json from outbox`)
    .executeSync([])
    .getAllSync() as { title: string; json: string }[];
  seedServer(server, await openLocalDatabase(client));

  /** Returns the content of a queued submission as it was before any migration. */
  function getReleasedContent(title: string): object {
    const row = contentRows.find(candidate => candidate.title === title);
    if (!row) throw new Error(`the fixture has no outbox item titled ${title}`);
    return JSON.parse(row.json) as object;
  }

  return { server, phone, getReleasedContent };
}
