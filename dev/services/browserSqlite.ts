import { createStore, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqliteClient } from '../../src/shared/application/ports/SqliteClient';
import { readPreviewSettings } from '../previewSettings';
import { createSqlJsClient } from './createSqlJsClient';

const PERSIST_DELAY_MS = 100;

const databaseStore = createStore('kilopost-databases', 'databases');
const clientsByName = new Map<string, Promise<SqliteClient>>();

async function loadClient(name: string): Promise<SqliteClient> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new sqlJs.Database(await get<Uint8Array>(name, databaseStore));
  let isPersistScheduled = false;

  return createSqlJsClient(database, () => {
    if (isPersistScheduled) return;
    isPersistScheduled = true;
    setTimeout(() => {
      isPersistScheduled = false;
      void set(name, database.export(), databaseStore);
    }, PERSIST_DELAY_MS);
  });
}

function addSimulatedFailure(client: SqliteClient): SqliteClient {
  return {
    prepareSync(sql) {
      if (readPreviewSettings().isDatabaseFailing) throw new Error('SQLITE_IOERR: disk I/O error');
      return client.prepareSync(sql);
    },
  };
}

/** SQLite in memory, copied to IndexedDB shortly after each write. */
export function openBrowserSqliteClient(name: string): Promise<SqliteClient> {
  const client = clientsByName.get(name) ?? loadClient(name).then(addSimulatedFailure);
  clientsByName.set(name, client);
  return client;
}
