import { buildChecklistItems } from '../../../server/src/domain/checklist.js';
import { generateId } from '../../store';
import {
  buildAbroadWrites,
  buildBookedWrites,
  buildDrivingWrites,
  isAbroad,
  isDriving,
} from './tripRules';

const PASSPORT = { category: 'documents', label: 'Passport' };

function buildChecklist(templates = []) {
  const tournamentId = generateId();
  return {
    tournamentId,
    templates,
    items: buildChecklistItems({ tournamentId, templates, generateId }),
  };
}

function applyWrites(checklist, writes) {
  const remainingItems = checklist.items.filter((item) => !writes.some(({ id }) => id === item.id));
  const newItems = writes.filter(({ type }) => type === 'create').map(({ fields }) => fields);
  return { ...checklist, items: [...remainingItems, ...newItems] };
}

const listLabels = ({ items }) => items.map(({ label }) => label).sort();

describe.each([
  ['driving', isDriving, buildDrivingWrites],
  ['abroad', isAbroad, buildAbroadWrites],
])('%s', (_name, isOn, buildWrites) => {
  const setOption = (checklist, value) => applyWrites(checklist, buildWrites(checklist, value));

  it('is off for the default list', () => {
    expect(isOn(buildChecklist())).toBe(false);
  });

  it('is on after its writes', () => {
    expect(isOn(setOption(buildChecklist(), true))).toBe(true);
  });

  it('leaves the same items, kept ones included, when it is turned off again', () => {
    const checklist = buildChecklist([PASSPORT]);

    expect(listLabels(setOption(setOption(checklist, true), false))).toEqual(listLabels(checklist));
  });
});

it('does not add a passport to a list that has one', () => {
  const writes = buildAbroadWrites(buildChecklist([PASSPORT]), true);

  expect(writes.map(({ fields }) => fields.label)).not.toContain('Passport');
});

it('gives an item for abroad the same ID on two phones', () => {
  const checklist = buildChecklist();
  const listIds = () => buildAbroadWrites(checklist, true).map(({ id }) => id);

  expect(listIds()).toEqual(listIds());
});

it('checks only the item of the booking’s type', () => {
  const { items } = buildChecklist();
  const { id } = items.find(({ label }) => label === 'Hotel booked');

  expect(buildBookedWrites(items, 'hotel')).toMatchObject([{ id, fields: { done: true } }]);
});
