import { buildTournament } from '../../../dev/jest/builders';
import { buildListItems } from './listItems';

const items = buildListItems(
  ['2027-02-06', '2027-02-13', '2028-02-05'].map((startDate) => buildTournament({ startDate })),
  '2027-01-10',
);

it('heads each month, with the year when it is not the current one', () => {
  expect(items.map(({ heading }) => heading)).toEqual(['February', null, 'February 2028']);
});

it('closes the card at each month’s last row', () => {
  expect(items.map(({ isLast }) => isLast)).toEqual([false, true, true]);
});
