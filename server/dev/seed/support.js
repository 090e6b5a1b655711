import { randomUUID } from 'node:crypto';
import { convertToInstant } from '../../src/domain/timezones.js';
import { createRecords } from '../../src/records/recordService.js';

export function seedRecords(write, resource, inputs) {
  const inputsWithIds = inputs.map((input) => ({ id: randomUUID(), ...input }));
  return createRecords(write, resource, inputsWithIds);
}

export function toInstant(date, time, zone) {
  return convertToInstant(`${date}T${time}`, zone);
}
