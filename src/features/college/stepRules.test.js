import { getHost } from '../../utils/urls';
import { STEPS } from './stepCatalog';
import { formatStepTiming, listGraduationYearOptions, listPreviewSteps } from './stepRules';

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

describe('listPreviewSteps', () => {
  it.each([
    [0, 0],
    [5, 3],
    [14, 10],
  ])('with %i steps done, lists four from index %i', (doneCount, startIndex) => {
    expect(listPreviewSteps(ALL_KEYS.slice(0, doneCount))).toEqual(
      STEPS.slice(startIndex, startIndex + 4),
    );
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
