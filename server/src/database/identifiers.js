import pg from 'pg';

// Every query converts its identifiers. They all come from the schema, so the caches stay small.
function memoize(convert) {
  const results = new Map();
  return (identifier) => {
    if (!results.has(identifier)) {
      results.set(identifier, convert(identifier));
    }
    return results.get(identifier);
  };
}

export const toSnakeCase = memoize((identifier) =>
  identifier.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);

const toCamelCase = memoize((identifier) =>
  identifier.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase()),
);

/** Turns `families.ownerUserId` into `"families"."owner_user_id"`, for raw SQL. */
export const quoteIdentifier = memoize((identifier) =>
  toSnakeCase(identifier).split('.').map(pg.escapeIdentifier).join('.'),
);

export function quoteColumns(fields) {
  return fields.map(quoteIdentifier).join(', ');
}

/** Gives `rows`, which must all have the same columns, camelCase keys. */
export function convertRows(rows) {
  const keys = Object.keys(rows[0] ?? {}).map((column) => [column, toCamelCase(column)]);
  return rows.map((row) => {
    const converted = {};
    for (const [column, field] of keys) {
      converted[field] = row[column];
    }
    return converted;
  });
}
