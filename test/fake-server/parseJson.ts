import openApiDocument from '../../server/openapi.json';
import { createFieldError } from './errors';

/** The keywords that the server's OpenAPI file uses for request bodies. */
export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  default?: unknown;
  const?: unknown;
  enum?: unknown[];
  /** A nullable value. */
  anyOf?: JsonSchema[];
  /** Objects that differ by their `type` property. */
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  additionalProperties?: JsonSchema | boolean;
  required?: string[];
  items?: JsonSchema;
  maxItems?: number;
  minLength?: number;
  maxLength?: number;
  pattern?: string;
  minimum?: number;
  maximum?: number;
}

/** The server trims names and titles, which JSON Schema cannot express, and no longer text. */
const MAX_TRIMMED_LENGTH = 254;

const namedSchemas = openApiDocument.components.schemas as unknown as Record<string, JsonSchema>;

function hasType(value: unknown, type: string): boolean {
  if (value === null) return type === 'null';
  if (Array.isArray(value)) return type === 'array';
  return type === 'integer' ? Number.isInteger(value) : typeof value === type;
}

function joinPath(path: string, key: string | number): string {
  return path ? `${path}.${key}` : String(key);
}

function checkRange(path: string, quantity: number, minimum = -Infinity, maximum = Infinity): void {
  if (quantity < minimum || quantity > maximum) {
    throw createFieldError(path, `size must be from ${minimum} to ${maximum}, is ${quantity}`);
  }
}

function parseText(schema: JsonSchema, value: string, path: string): string {
  const text = (schema.maxLength ?? Infinity) <= MAX_TRIMMED_LENGTH ? value.trim() : value;
  checkRange(path, text.length, schema.minLength, schema.maxLength);
  if (schema.pattern && !new RegExp(schema.pattern).test(text)) {
    throw createFieldError(path, `has an invalid format: "${text}"`);
  }
  return text;
}

function parseObject(schema: JsonSchema, value: Record<string, unknown>, path: string): object {
  if (schema.oneOf) {
    const variant = schema.oneOf.find(option => option.properties?.type?.const === value.type);
    if (!variant) throw createFieldError(joinPath(path, 'type'), 'is unknown');
    return parseObject(variant, value, path);
  }
  const result = schema.additionalProperties ? { ...value } : {};
  for (const [key, property] of Object.entries(schema.properties ?? {})) {
    const child = value[key] === undefined ? property.default : value[key];
    if (child !== undefined) result[key] = parseJson(property, child, joinPath(path, key));
    else if (schema.required?.includes(key))
      throw createFieldError(joinPath(path, key), 'is required');
  }
  return result;
}

/** Returns a copy of `value` with defaults and without unknown keys, or throws its first error. */
export function parseJson(schema: JsonSchema, value: unknown, path = ''): unknown {
  if (ArrayBuffer.isView(value)) return value;
  if (schema.$ref)
    return parseJson(namedSchemas[schema.$ref.replace(/.*\//, '')] ?? {}, value, path);
  if (schema.anyOf) return value === null ? null : parseJson(schema.anyOf[0] ?? {}, value, path);

  if (schema.type && ![schema.type].flat().some(type => hasType(value, type))) {
    throw createFieldError(path, `must have type ${schema.type}, is ${JSON.stringify(value)}`);
  }
  if (schema.enum && !schema.enum.includes(value)) {
    throw createFieldError(path, `must be one of ${schema.enum}, is ${value}`);
  }
  if (typeof value === 'string') return parseText(schema, value, path);
  if (typeof value === 'number') checkRange(path, value, schema.minimum, schema.maximum);
  if (Array.isArray(value)) {
    checkRange(path, value.length, 0, schema.maxItems);
    return value.map((item, index) => parseJson(schema.items ?? {}, item, joinPath(path, index)));
  }
  return hasType(value, 'object')
    ? parseObject(schema, value as Record<string, unknown>, path)
    : value;
}
