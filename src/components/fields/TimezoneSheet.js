import { useState } from 'react';
import { formatZoneLabel, searchZones } from '../../utils/timezoneNames';
import { OptionSheet } from '../OptionSheet';
import { SearchField } from '../SearchField';
import { Text } from '../Text';

function ZoneSearchSheet({ instant, ...sheetProps }) {
  const [query, setQuery] = useState('');
  const options = searchZones(query, sheetProps.value).map(({ timezone, region }) => ({
    value: timezone,
    label: formatZoneLabel(timezone, instant ?? Date.now()),
    description: region,
  }));
  const header = (
    <>
      <SearchField label="Search by city or country" value={query} onChangeText={setQuery} />
      {options.length === 0 ? (
        <Text color="textMuted" align="center">
          No time zone matches. Try the country or the nearest large city.
        </Text>
      ) : null}
    </>
  );
  return <OptionSheet isOpen title="Time zone" header={header} options={options} {...sheetProps} />;
}

/** Labels use the abbreviations in effect at `instant`, by default now. */
export function TimezoneSheet({ isOpen, ...sheetProps }) {
  return isOpen ? <ZoneSearchSheet {...sheetProps} /> : null;
}
