import { buildCoachContact } from '../../../dev/jest/builders';
import { groupBySchool, listSchoolSuggestions } from './contactRules';

const buildContact = (school, contactedOn = '2027-01-04') =>
  buildCoachContact({ school, contactedOn });

const getNames = (schools) => schools.map(({ name }) => name);

describe('groupBySchool', () => {
  it('treats names that differ in case and punctuation as one school', () => {
    const contacts = [
      buildContact('St. Mary’s', '2027-01-04'),
      buildContact("st mary's", '2026-06-01'),
    ];

    expect(groupBySchool(contacts)).toMatchObject([{ name: 'St. Mary’s', contacts }]);
  });

  it('lists the most recently contacted school first', () => {
    const contacts = [
      buildContact('Lakeside', '2026-06-01'),
      buildContact('Northfield', '2027-01-04'),
    ];

    expect(getNames(groupBySchool(contacts))).toEqual(['Northfield', 'Lakeside']);
  });
});

describe('listSchoolSuggestions', () => {
  const schools = groupBySchool([buildContact('Lakeside'), buildContact('Northfield')]);

  it('offers the schools that contain the text', () => {
    expect(getNames(listSchoolSuggestions(schools, 'lake'))).toEqual(['Lakeside']);
  });

  it('omits a school that is typed in full', () => {
    expect(listSchoolSuggestions(schools, 'Lakeside')).toEqual([]);
  });
});
