import { listAddressLines } from '../../../server/src/domain/address.js';
import { getAddressLocation } from './addressLocation';

test.each([
  ['5151 E Grant Rd', '5151 E Grant Rd, Tucson, AZ'],
  ['5151 E Grant Rd, Suite 4', '5151 E Grant Rd, Suite 4, Tucson, AZ'],
  ['10 N Oracle Rd, Oro Valley', '10 N Oracle Rd, Oro Valley'],
  ['10 N Oracle Rd, Oro Valley AZ 85737', '10 N Oracle Rd, Oro Valley AZ 85737'],
  ['', ''],
])('locates "%s" at "%s"', (address, expectedAddress) => {
  const location = getAddressLocation({ address }, { city: 'Tucson, AZ' });

  expect(listAddressLines(location).join(', ')).toBe(expectedAddress);
});
