import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { findListedTournament } from '../../../../server/src/domain/tournamentMatch';
import { Button, Card, Icon, Text, Touchable, useOpenUrl } from '../../../components';
import { layout, sizes, spacing } from '../../../theme';
import { useToday } from '../../../utils/clock';
import { getHost } from '../../../utils/urls';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { selectTournaments } from '../../tournaments/selectors';
import { listDraftLines } from '../draftText';

function SourceLink({ url }) {
  const openUrl = useOpenUrl();
  return (
    <Touchable
      role="link"
      aria-label={getHost(url)}
      onPress={() => openUrl(url)}
      style={styles.link}
    >
      <Icon name="open-in-new" size={16} color="info" />
      <Text variant="label" color="info" style={styles.host}>
        {getHost(url)}
      </Text>
    </Touchable>
  );
}

export function DraftCard({ draft, playerId }) {
  const navigation = useNavigation();
  const timeFormat = useTimeFormat();
  const tournaments = useSelector(selectTournaments).filter((item) => item.playerId === playerId);
  const listed = findListedTournament(tournaments, draft, useToday());
  return (
    <Card style={styles.card}>
      <Text variant="overline">{listed ? 'On the list' : 'Draft · Check before saving'}</Text>
      <Text variant="heading">{draft.name}</Text>
      {listDraftLines(draft, timeFormat).map((line) => (
        <Text key={line} variant="secondary">
          {line}
        </Text>
      ))}
      {draft.sourceUrl ? <SourceLink url={draft.sourceUrl} /> : null}
      <Button
        isCompact
        label={listed ? 'Open tournament' : 'Add this tournament'}
        variant={listed ? 'secondary' : 'primary'}
        onPress={() =>
          listed
            ? navigation.navigate('TournamentDetail', { tournamentId: listed.id })
            : navigation.navigate('TournamentForm', { draft })
        }
        style={draft.sourceUrl ? null : styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  link: { ...layout.row, gap: spacing.xs, minHeight: sizes.touchTarget },
  host: { flexShrink: 1 },
  button: { marginTop: spacing.md },
});
