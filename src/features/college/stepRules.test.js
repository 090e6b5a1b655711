import { getHost } from '../../utils/urls';
import { STEPS } from './stepCatalog';
import { formatStepTiming, listGraduationYearOptions, listNextSteps } from './stepRules';

const ALL_KEYS = STEPS.map(({ key }) => key);

const findStep = (stepKey) => STEPS.find(({ key }) => key === stepKey);

describe('STEPS', () => {
  it('has unique keys', () => {
    expect(new Set(ALL_KEYS).size).toBe(STEPS.length);
  });

  it('links only to governing bodies', () => {
    const hosts = new Set(STEPS.map(({ link }) => getHost(link.url)));

    expect([...hosts].sort()).toEqual([
      'play.mynaia.org',
      'web3.ncaa.org',
      'www.ncaa.org',
      'www.usta.com',
    ]);
  });
});

describe('formatStepTiming', () => {
  it.each([
    ['plan_core_courses', 'Grade 9 · 2026–27'],
    ['contact_coaches', 'Grade 10 · From Jun 15, 2028'],
    ['visit_campuses', 'Grade 11 · From Aug 1, 2028'],
    ['request_amateurism', 'Grade 12 · From Apr 1, 2030'],
  ])('dates %s for the class of 2030', (stepKey, expected) => {
    expect(formatStepTiming(findStep(stepKey), 2030)).toBe(expected);
  });

  it.each([
    ['plan_core_courses', 'Grade 9'],
    ['contact_coaches', 'Grade 10 · From Jun 15'],
  ])('omits the year of %s without a graduation year', (stepKey, expected) => {
    expect(formatStepTiming(findStep(stepKey), null)).toBe(expected);
  });
});

describe('listNextSteps', () => {
  const getNextKey = (doneKeys, graduationYear, today = '2027-01-10') =>
    listNextSteps(doneKeys, { graduationYear, today })[0]?.key;

  it('starts with a step of the player’s grade', () => {
    expect(getNextKey([], 2028)).toBe('visit_campuses');
  });

  it('moves up a grade on August 1', () => {
    expect(getNextKey([], 2028, '2027-08-01')).toBe('register_naia');
  });

  it('catches up on earlier grades before a later one', () => {
    expect(getNextKey(['plan_core_courses', 'create_ncaa_profile'], 2030)).toBe('track_rating');
  });

  it('follows the catalog without a graduation year', () => {
    expect(getNextKey(['track_rating'], null)).toBe('plan_core_courses');
  });

  it('is empty once every step is done', () => {
    expect(getNextKey(ALL_KEYS, 2030)).toBeUndefined();
  });
});

describe('listGraduationYearOptions', () => {
  it.each([
    ['2027-07-31', 2027],
    ['2027-08-01', 2028],
  ])('on %s starts with the class of %i', (today, expected) => {
    expect(listGraduationYearOptions(today)[0].value).toBe(expected);
  });
});
