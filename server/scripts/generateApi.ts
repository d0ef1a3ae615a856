import { writeFile } from 'node:fs/promises';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { createOpenApiDocument } from '../src/http/openapi.js';
import { routesByResource } from '../src/routes.js';

const DOCUMENT_URL = new URL('../openapi.json', import.meta.url);
const APP_TYPES_URL = new URL(
  '../../src/shared/infrastructure/api/schema.generated.ts',
  import.meta.url,
);

const documentText = JSON.stringify(createOpenApiDocument(routesByResource), null, 2);
await writeFile(DOCUMENT_URL, `${documentText}\n`);

// A request field with a default stays optional.
const typeNodes = await generateTypes(documentText, { defaultNonNullable: false });
await writeFile(APP_TYPES_URL, COMMENT_HEADER + astToString(typeNodes));
