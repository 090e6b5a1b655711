import { StyleSheet, View } from 'react-native';
import { listAddressLines } from '../../../../server/src/domain/address.js';
import { ListRow, RowGroup, Section, Text } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { TournamentPageRow } from '../../tournaments/components/TournamentPageRow';
import { VenueMapCard } from '../../venue/components/VenueMapCard';
import { getPin } from '../../venue/directions';
import { useDirections } from '../../venue/hooks/useDirections';

/** A view-only member's record has no `sourceUrl` and no `notes`, and `onEdit` is undefined. */
export function DetailsSection({ tournament, onEdit }) {
  const { venueName, sourceUrl, notes } = tournament;
  const [venueTitle, ...venueLines] = [venueName, ...listAddressLines(tournament)].filter(Boolean);
  const hasMap = Boolean(useServices().VenueMap && getPin(tournament));
  const { hasDirections } = useDirections(tournament);
  const shouldOfferAddress = Boolean(onEdit) && !hasDirections;
  if (!hasMap && !shouldOfferAddress && !venueTitle && !sourceUrl && !notes) {
    return null;
  }
  return (
    <Section title="Details">
      <VenueMapCard tournament={tournament} />
      <RowGroup>
        {venueTitle ? (
          <ListRow icon="map-marker-outline" title={venueTitle} subtitle={venueLines.join('\n')} />
        ) : null}
        {shouldOfferAddress ? (
          <ListRow
            icon="plus"
            title="Add the address"
            titleColor="accentText"
            hasChevron={false}
            subtitle="For directions on the day"
            onPress={onEdit}
          />
        ) : null}
        {sourceUrl ? <TournamentPageRow sourceUrl={sourceUrl} /> : null}
        {notes ? (
          <View style={styles.notes}>
            <Text variant="overline" color="textMuted">
              Notes
            </Text>
            <Text selectable>{notes}</Text>
          </View>
        ) : null}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ notes: { gap: spacing.xs, padding: spacing.lg } });
