import { useState } from 'react';
import { useSelector } from 'react-redux';
import { OptionSheet, Pill } from '../../../components';
import { selectExpenseRecords } from '../../expenses/selectors';
import { listSeasons } from '../seasonSummary';

function SeasonSheet({ season, currentSeason, onChange, onClose }) {
  const records = useSelector(selectExpenseRecords);
  // Next season is always offered, so that its budget can be set ahead.
  const options = listSeasons(records, [season, currentSeason, currentSeason + 1]).map((year) => ({
    value: year,
    label: String(year),
    description: year === currentSeason ? 'This season' : null,
  }));
  return (
    <OptionSheet
      isOpen
      title="Season"
      options={options}
      value={season}
      onSelect={onChange}
      onClose={onClose}
    />
  );
}

export function SeasonPicker({ season, currentSeason, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pill
        label={String(season)}
        aria-label={`Season, ${season}`}
        aria-expanded={isOpen}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <SeasonSheet
          season={season}
          currentSeason={currentSeason}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
