import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createOpenApiDocument } from '../src/http/openapi.js';
import { routesByResource } from '../src/routes.js';

it('has an openapi.json that matches the routes', async () => {
  const documentText = await readFile(new URL('../openapi.json', import.meta.url), 'utf8');

  expect(JSON.parse(documentText)).toEqual(createOpenApiDocument(routesByResource));
});
