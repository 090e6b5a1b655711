import { useState } from 'react';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { RowCard, TextField } from '../../../components';

/** One row until the match is played somewhere other than the venue. */
export function SiteFields({ form: { getValues } }) {
  const [isOpen, setIsOpen] = useState(() => getValues(['siteName', 'siteAddress']).some(Boolean));
  if (!isOpen) {
    return (
      <RowCard
        icon="map-marker-outline"
        title="Played at another site?"
        subtitle="Directions will lead there"
        onPress={() => setIsOpen(true)}
      />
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
