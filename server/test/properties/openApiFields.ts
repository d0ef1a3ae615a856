import { readFile } from 'node:fs/promises';

const document = JSON.parse(await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'));

const PARENT_PATH_BY_LOCATION = { path: [], query: ['query'], header: ['headers'] };
/** Every record type treats its other fields alike, so the first type stands for all. */
const TYPE_SPECIFIC_KEYS = ['extra', 'dueAt'];

function resolveReference(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** Returns the field at `path` and every field inside it; an array counts with its first item. */
function listFields(schemaOrReference, path) {
  const schema = resolveReference(schemaOrReference);
  const children = Object.entries(schema.items ? [schema.items] : (schema.properties ?? {}));
  return [
    { path, schema: schema.anyOf?.[0] ?? schema },
    ...children.flatMap(([key, child]) => listFields(child, [...path, key])),
  ];
}

function listVariants({ operationId, parameters = [], requestBody }) {
  const parameterFields = parameters.flatMap(({ in: location, name, schema }) =>
    listFields(schema, [...PARENT_PATH_BY_LOCATION[location], name]),
  );
  const commonFields = [{ path: ['token'], schema: {} }, ...parameterFields];
  const [content] = Object.values(requestBody?.content ?? {});
  const bodySchema = resolveReference(content?.schema ?? {});

  return (bodySchema.oneOf ?? [bodySchema]).map((schema, variantIndex) => {
    const bodyFields = listFields(schema, ['body']).map(field =>
      field.schema.format === 'binary' ? { ...field, path: ['file'] } : field,
    );
    return {
      operationId,
      recordType: schema.properties?.type?.const,
      fields:
        variantIndex === 0
          ? [...commonFields, ...bodyFields]
          : bodyFields.filter(({ path }) => TYPE_SPECIFIC_KEYS.includes(path[1])),
    };
  });
}

/** Every operation of openapi.json, saveRecord once per type, with its fields' paths in a request. */
export const OPERATION_VARIANTS = Object.values(document.paths)
  .flatMap(operationByMethod => Object.values(operationByMethod))
  .flatMap(listVariants);
