import fc from 'fast-check';

const MAX_GENERATED_LENGTH = 300;
const MAX_GENERATED_ITEM_COUNT = 4;

const createInstants = (min, max) =>
  fc
    .date({ min: new Date(min), max: new Date(max), noInvalidDate: true })
    .map((date) => date.toISOString());

const instants = fc.oneof(
  { weight: 3, arbitrary: createInstants('2027-01-01T00:00:00Z', '2027-03-01T00:00:00Z') },
  createInstants('1900-01-01T00:00:00Z', '2199-12-31T23:59:59Z'),
);

const uuids = fc.noBias(fc.uuid());

const STRINGS_BY_FORMAT = {
  uuid: uuids,
  date: instants.map((instant) => instant.slice(0, 10)),
  'date-time': instants,
  'time-zone': fc.constantFrom('UTC', ...Intl.supportedValuesOf('timeZone')),
};

const SHEET =
  'Name,Start date,End date,Date,Amount\nDesert Open,2027-03-01,2027-03-03,3/4/27,12.50';

// Random text would rarely pass the rules that the schemas of these fields leave unstated.
const SAMPLES_BY_FIELD = {
  birthDate: ['2012-02-29'],
  email: ['nana@example.com', " O'Neil+tennis@Example.com "],
  file: [SHEET],
  receipt: ['dev-receipt-1'],
  sourceUrl: ['https://example.com/open'],
  text: [SHEET, 'remind me Friday 6pm to restring', 'Flight WN 1482 on Jan 22, 2027 at 4:10 PM'],
  value: ['6.42', '12'],
};

function createStrings({ format, pattern, minLength = 0, maxLength = MAX_GENERATED_LENGTH }) {
  if (STRINGS_BY_FORMAT[format]) {
    return STRINGS_BY_FORMAT[format];
  }
  if (pattern) {
    return fc.stringMatching(new RegExp(pattern)).map((text) => text.slice(0, maxLength));
  }
  const lengths = { minLength, maxLength: Math.min(maxLength, MAX_GENERATED_LENGTH) };
  return fc.oneof(
    fc.string(lengths),
    fc.string({ ...lengths, unit: 'binary' }),
    fc.constantFrom('🎾', '<', "'", '\\').map((character) => character.repeat(maxLength)),
  );
}

/** An optional field is mostly absent, because a request with many rarely passes every rule. */
function createObjects({ properties = {}, required = [] }, knownIds) {
  const entries = Object.entries(properties).map(([field, schema]) => {
    const values = createValues(schema, field, knownIds);
    return [
      field,
      required.includes(field)
        ? values
        : fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, values),
    ];
  });
  return fc.record(Object.fromEntries(entries), { noNullPrototype: true });
}

function createTypedValues(schema, field, knownIds) {
  const { minimum: min, maximum: max, maxItems = MAX_GENERATED_ITEM_COUNT } = schema;
  switch (schema.type) {
    case 'string':
      return createStrings(schema);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({
        min: min ?? Number.MIN_SAFE_INTEGER,
        max: max ?? Number.MAX_SAFE_INTEGER,
      });
    case 'number':
      return fc.double({ min, max, noNaN: true, noDefaultInfinity: true });
    case 'array':
      return fc.array(createValues(schema.items, field, knownIds), {
        minLength: schema.minItems,
        maxLength: Math.min(maxItems, MAX_GENERATED_ITEM_COUNT),
      });
    case 'object':
      return createObjects(schema, knownIds);
    default:
      throw new Error(`No generator for the schema of ${field}: ${JSON.stringify(schema)}`);
  }
}

/**
 * Values that satisfy an OpenAPI schema.
 *
 * @param {Record<string, string[]>} knownIds Ids of existing records, by the field that takes them.
 */
export function createValues(schema, field, knownIds) {
  const typed = schema.enum
    ? fc.constantFrom(...schema.enum)
    : createTypedValues(schema, field, knownIds);
  const samples = knownIds[field] ?? SAMPLES_BY_FIELD[field] ?? [];
  const values =
    samples.length > 0
      ? fc.oneof({ weight: 9, arbitrary: fc.constantFrom(...samples) }, typed)
      : typed;
  return schema.nullable ? fc.option(values) : values;
}
