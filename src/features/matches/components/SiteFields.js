import { useState } from 'react';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { ListRow, RowGroup, TextField } from '../../../components';

/** One row until the match is played somewhere other than the venue. */
export function SiteFields({ form: { getValues } }) {
  const [isOpen, setIsOpen] = useState(() => getValues(['siteName', 'siteAddress']).some(Boolean));
  if (!isOpen) {
    return (
      <RowGroup>
        <ListRow
          icon="map-marker-outline"
          title="Played at another site?"
          subtitle="Directions will lead there"
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <TextField
        name="siteName"
        label="Site"
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.Match.siteName}
      />
      <TextField
        name="siteAddress"
        label="Site address"
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.Match.siteAddress}
      />
    </>
  );
}
