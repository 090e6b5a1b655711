import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { OptionSheet, Pill } from '../../../components';
import { selectExpenseRecords } from '../../expenses/selectors';
import { listSeasons } from '../seasonSummary';

export function SeasonPicker({ season, currentSeason, onChange }) {
  const records = useSelector(selectExpenseRecords);
  const [isOpen, setIsOpen] = useState(false);
  // Next season is always offered, so that its budget can be set ahead.
  const options = useMemo(
    () =>
      listSeasons(records, [season, currentSeason, currentSeason + 1]).map((year) => ({
        value: year,
        label: String(year),
        description: year === currentSeason ? 'This season' : null,
      })),
    [records, season, currentSeason],
  );

  return (
    <>
      <Pill
        label={String(season)}
        aria-label={`Season, ${season}`}
        aria-expanded={isOpen}
        trailingIcon="chevron-down"
        isSelected
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title="Season"
        options={options}
        value={season}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
