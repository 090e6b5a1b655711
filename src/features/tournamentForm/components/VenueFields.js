import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { listAddressLines } from '../../../../server/src/domain/address.js';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { ListRow, RowGroup, TextField } from '../../../components';
import { getVenueFields } from '../../tournaments/copies';
import { selectTournaments } from '../../tournaments/selectors';
import { SavedTimezoneField } from '../../venue/components/SavedTimezoneField';
import { getDraftValues, setFormValues } from '../draftValues';
import { searchVenues } from '../history';
import { getCurrentPin } from '../tournamentForm';

function VenueOffers({ query, onSelect }) {
  const offers = searchVenues(useSelector(selectTournaments), query);
  return offers.length > 0 ? (
    <RowGroup>
      {offers.map((tournament) => (
        <ListRow
          key={tournament.id}
          icon="history"
          title={tournament.venueName}
          subtitle={listAddressLines(tournament).join(', ')}
          hasChevron={false}
          onPress={() => onSelect(tournament)}
        />
      ))}
    </RowGroup>
  ) : null;
}

export function VenueFields({ form }) {
  const [venueName, address, city, pin] = useWatch({
    name: ['venueName', 'address', 'city', 'pin'],
  });
  const [query, setQuery] = useState('');
  const isPinCleared = Boolean(pin) && !getCurrentPin({ pin, address, city });

  function selectVenue(tournament) {
    Keyboard.dismiss();
    setQuery('');
    setFormValues(form, getDraftValues(getVenueFields(tournament), tournament.timezone));
  }

  return (
    <>
      <TextField
        name="venueName"
        label="Venue"
        icon="map-marker-outline"
        placeholder="Club or tennis center"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.Tournament.venueName}
        onChangeText={setQuery}
      />
      <VenueOffers query={query} onSelect={selectVenue} />
      <TextField
        name="address"
        label="Address"
        placeholder="For directions on the day"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.Tournament.address}
      />
      <TextField
        name="city"
        label="City"
        placeholder="Like Tucson, AZ"
        hint={isPinCleared ? 'A new address or city removes the old map pin.' : undefined}
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.Tournament.city}
      />
      {/* Another venue brings its own zone, which its city's likeliest zone must not replace. */}
      <SavedTimezoneField key={venueName} />
    </>
  );
}
