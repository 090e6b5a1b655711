import { buildRating } from '../../../dev/jest/builders';
import { describeTrend, getAxisLabels, getChartPoints, getRatingChange } from './ratingTrend';

const DATES = ['2020-01-01', '2020-04-01', '2020-12-30'];

const buildHistory = (system, values) =>
  values.map((value, index) => buildRating({ system, value, recordedOn: DATES[index] }));

describe('getChartPoints', () => {
  it.each([
    ['utr', '5.61', '6.42'],
    ['wtn', '26.30', '24.10'],
    ['usta_ranking', '1200', '85'],
    ['itf_ranking', '2400', '900'],
    ['tennis_recruiting', '5', 'blue_chip'],
  ])('draws an improving %s from the bottom to the top', (system, worseValue, betterValue) => {
    const points = getChartPoints(buildHistory(system, [worseValue, betterValue]));

    expect(points.map(({ y }) => y)).toEqual([1, 0]);
  });

  it('spaces points by date', () => {
    const points = getChartPoints(buildHistory('utr', ['5.00', '5.50', '6.00']));

    expect(points.map(({ x }) => x)).toEqual([0, 0.25, 1]);
  });

  it('draws equal ratings at half height', () => {
    const points = getChartPoints(buildHistory('utr', ['5.00', '5.00']));

    expect(points.map(({ y }) => y)).toEqual([0.5, 0.5]);
  });
});

describe('getRatingChange', () => {
  it('counts a rising ranking number as worse', () => {
    expect(getRatingChange(buildHistory('usta_ranking', ['85', '120']))).toEqual({
      isBetter: false,
      amount: '35',
    });
  });

  it('returns null when the last rating equals the first', () => {
    expect(getRatingChange(buildHistory('utr', ['5.00', '5.50', '5.00']))).toBeNull();
  });
});

describe('getAxisLabels', () => {
  it('names months over a long period', () => {
    expect(getAxisLabels(buildHistory('utr', ['5.00', '5.50', '6.00']))).toEqual([
      'Jan 2020',
      'Jul 2020',
      'Dec 2020',
    ]);
  });

  it('names days over a short period', () => {
    expect(getAxisLabels(buildHistory('utr', ['5.00', '5.50']))).toEqual([
      'Jan 1, 2020',
      'Apr 1, 2020',
    ]);
  });
});

it('describes the start, end, change and best of a trend', () => {
  expect(describeTrend(buildHistory('wtn', ['26.30', '23.90', '24.10']))).toBe(
    'WTN trend, 3 ratings. From 26.30 on Jan 1, 2020 to 24.10 on Dec 30, 2020. Better by 2.20. Best: 23.90 on Apr 1, 2020.',
  );
});
