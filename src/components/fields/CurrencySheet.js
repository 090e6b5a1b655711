import { useState } from 'react';
import { searchCurrencies } from '../../utils/currencies';
import { OptionSheet } from '../OptionSheet';
import { SearchField } from '../SearchField';
import { Text } from '../Text';

function CurrencySearchSheet(sheetProps) {
  const [query, setQuery] = useState('');
  const options = searchCurrencies(query).map(({ code, name }) => ({
    value: code,
    label: `${code} · ${name}`,
  }));
  const header = (
    <>
      <SearchField label="Search by currency or country" value={query} onChangeText={setQuery} />
      {options.length === 0 ? (
        <Text color="textMuted" align="center">
          No currency matches. Try its three-letter code, such as EUR.
        </Text>
      ) : null}
    </>
  );
  return <OptionSheet isOpen title="Currency" header={header} options={options} {...sheetProps} />;
}

export function CurrencySheet({ isOpen, ...sheetProps }) {
  return isOpen ? <CurrencySearchSheet {...sheetProps} /> : null;
}
