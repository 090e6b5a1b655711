import { useState } from 'react';
import { CurrencySheet, ListRow, RowGroup, Section, TimezoneSheet } from '../../../components';
import { useNow } from '../../../utils/clock';
import { formatZoneLabel } from '../../../utils/timezoneNames';
import { useSaveSetting } from '../hooks/useSaveSetting';

export function FamilySettings({ family }) {
  const now = useNow();
  const saveSetting = useSaveSetting('family');
  const [openField, setOpenField] = useState(null);

  const getSheetProps = (field) => ({
    isOpen: openField === field,
    value: family[field],
    onSelect: (value) => saveSetting({ [field]: value }),
    onClose: () => setOpenField(null),
  });

  return (
    <Section title="Family defaults">
      <RowGroup>
        <ListRow
          icon="earth"
          title="Time zone"
          subtitle={formatZoneLabel(family.timezone, now)}
          onPress={() => setOpenField('timezone')}
        />
        <ListRow
          icon="cash-multiple"
          title="Currency"
          subtitle={`${family.currency} · for new expenses`}
          onPress={() => setOpenField('currency')}
        />
      </RowGroup>
      <TimezoneSheet {...getSheetProps('timezone')} />
      <CurrencySheet {...getSheetProps('currency')} />
    </Section>
  );
}
