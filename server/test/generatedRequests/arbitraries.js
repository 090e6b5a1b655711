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

const STRINGS_BY_FORMAT = {
  uuid: fc.noBias(fc.uuid()),
  date: instants.map((instant) => instant.slice(0, 10)),
  'date-time': instants,
  'time-zone': fc.constantFrom('UTC', ...Intl.supportedValuesOf('timeZone')),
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

/** About one field differs from `example`: a request with many changes rarely passes every rule. */
function createObjects({ properties = {}, required = [] }, example = {}) {
  const fields = Object.keys(properties);
  const entries = fields.map((field) => {
    const values = createValues(properties[field], example[field]);
    const hasNoExample = example[field] === undefined && required.includes(field);
    const unchanged = { weight: fields.length, arbitrary: fc.constant(example[field]) };
    return [field, hasNoExample ? values : fc.oneof(unchanged, values)];
  });
  return fc.record(Object.fromEntries(entries), { noNullPrototype: true });
}

function createTypedValues(schema, example) {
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
      return fc.array(createValues(schema.items), {
        minLength: schema.minItems,
        maxLength: Math.min(maxItems, MAX_GENERATED_ITEM_COUNT),
      });
    case 'object':
      // An object in a multipart field is JSON text.
      return createObjects(schema, typeof example === 'string' ? JSON.parse(example) : example);
    default:
      throw new Error(`No generator for schema ${JSON.stringify(schema)}`);
  }
}

/** Values that satisfy an OpenAPI schema. Objects are variations of `example`. */
export function createValues(schema, example) {
  const values = schema.enum ? fc.constantFrom(...schema.enum) : createTypedValues(schema, example);
  return schema.nullable ? fc.option(values) : values;
}
