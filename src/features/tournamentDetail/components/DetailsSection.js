import { StyleSheet, View } from 'react-native';
import { listAddressLines } from '../../../../server/src/domain/address.js';
import { ListRow, RowGroup, Section, Text } from '../../../components';
import { spacing } from '../../../theme';
import { MapPreview } from '../../venue/components/MapPreview';
import { getPin } from '../../venue/directions';
import { useDirections } from '../../venue/hooks/useDirections';
import { useEditAction } from '../hooks/useEditAction';

/** A view-only member's record has no `notes`. */
export function DetailsSection({ tournament }) {
  const onEdit = useEditAction(tournament.id);
  const { venueName, notes } = tournament;
  const [venueTitle, ...venueLines] = [venueName, ...listAddressLines(tournament)].filter(Boolean);
  const { hasDirections, openDirections } = useDirections(tournament);
  const addressRow = onEdit ? (
    <ListRow
      icon="plus"
      title="Add the address"
      titleColor="accentText"
      hasChevron={false}
      subtitle="For directions on the day"
      onPress={onEdit}
    />
  ) : (
    <ListRow icon="map-marker-outline" tone="neutral" title="No address yet" />
  );
  return (
    <Section title="Details">
      <MapPreview pin={getPin(tournament)} label="Open in maps" onPress={openDirections} />
      <RowGroup>
        {venueTitle ? (
          <ListRow icon="map-marker-outline" title={venueTitle} subtitle={venueLines.join('\n')} />
        ) : null}
        {hasDirections ? null : addressRow}
        {notes ? (
          <View style={styles.notes}>
            <Text variant="overline">Notes</Text>
            <Text selectable>{notes}</Text>
          </View>
        ) : null}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ notes: { gap: spacing.xs, padding: spacing.lg } });
