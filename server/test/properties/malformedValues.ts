import fc from 'fast-check';

const malformedText = fc.oneof(
  fc.constantFrom('', ' ', '\u3000', '\0', 'a\ud83d', '__proto__', '?', '%s', "'", '\\', '{"}'),
  fc.constantFrom('NULL', 'K1+000\n', 'K１+０００', 'K99999+000', '-1', '1e999', '9'.repeat(20)),
  fc
    .constantFrom(100, 200, 1000)
    .chain(count => fc.constantFrom('İ', '压', '😀').map(character => character.repeat(count))),
  fc.string({ unit: 'binary' }),
);

const malformedNumber = fc.oneof(
  fc.constantFrom(-1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e15, Number.MIN_VALUE, 1e308),
  fc.double(),
);

const malformedDate = fc.constantFrom(
  '0000-01-01',
  '1900-01-01',
  '2025-02-29',
  '9999-12-31',
  '+275760-09-13',
  'infinity',
);
const malformedTime = fc.constantFrom(
  'T00:00Z',
  'T00:00:00+23:59',
  'T23:59:59.999999999-23:59',
  'T23:59:60Z',
  'T24:00:00Z',
);

const VALUES_BY_FORMAT = {
  string: malformedText,
  number: malformedNumber,
  integer: malformedNumber,
  uuid: fc.mixedCase(fc.uuid()),
  date: malformedDate,
  'date-time': fc.tuple(malformedDate, malformedTime).map(parts => parts.join('')),
};

/** Values of the right JSON type that PostgreSQL rejects. */
const UNSTORABLE_VALUES_BY_FORMAT = {
  string: ['a\0', 'a\ud83d'],
  integer: [0.5, 2 ** 31],
  uuid: ['not-a-uuid'],
  date: ['0000-01-01'],
  'date-time': ['0000-01-01T00:00:00Z'],
};

/** Half of the values have the field's own type, since only those get as far as the database. */
function generateJsonValue(schema) {
  const anyValue = fc.oneof(fc.constant(undefined), malformedText, fc.jsonValue({ maxDepth: 2 }));
  const typedValue = VALUES_BY_FORMAT[schema.format] ?? VALUES_BY_FORMAT[schema.type] ?? anyValue;
  return fc.oneof(typedValue, anyValue);
}

/** Truncates the file, or overwrites a part of it. */
function generateDamagedFile(file) {
  return fc
    .tuple(fc.nat(file.length), fc.uint8Array(), fc.boolean())
    .map(([offset, bytes, isTruncated]) => {
      const suffix = file.subarray(isTruncated ? file.length : offset + bytes.length);
      return Buffer.concat([file.subarray(0, offset), bytes, suffix]);
    });
}

function convertToText(value) {
  return typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? '');
}

/**
 * Returns values that an HTTP client is able to send in one field of `request`: an `arbitrary`,
 * and the `examples` that every run tries, whatever its seed.
 */
export function getMalformedValues({ path: [location], schema }, request) {
  if (location === 'file') {
    return { arbitrary: generateDamagedFile(request.file), examples: [Buffer.alloc(0)] };
  }
  if (location === 'token' || location === 'headers') {
    return { arbitrary: fc.string({ maxLength: 300, size: 'max' }), examples: [] };
  }
  const arbitrary = generateJsonValue(schema);
  const examples =
    UNSTORABLE_VALUES_BY_FORMAT[schema.format] ?? UNSTORABLE_VALUES_BY_FORMAT[schema.type] ?? [];
  const isJsonField = location === 'body' && !request.file;
  return isJsonField
    ? { arbitrary, examples }
    : { arbitrary: arbitrary.map(convertToText), examples: examples.map(convertToText) };
}
