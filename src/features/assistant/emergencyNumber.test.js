import { getEmergencyNumber } from './emergencyNumber';

test.each([
  ['America/Phoenix', '911'],
  ['America/Toronto', '911'],
  ['America/Indianapolis', '911'],
  ['America/Sao_Paulo', '192'],
  ['Asia/Taipei', '119'],
  ['Europe/London', '999'],
  ['Europe/Madrid', '112'],
  ['Australia/Perth', '000'],
  ['Asia/Seoul', '119'],
  ['UTC', '112'],
])('dials in %s the number %s', (timezone, expected) => {
  expect(getEmergencyNumber(timezone)).toBe(expected);
});
