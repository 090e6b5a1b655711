import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatRound } from '../../../../server/src/domain/matchText.js';
import { Banner, Button, PillGroup, SheetScreen, Text } from '../../../components';
import { selectRecord } from '../../../store';
import { spacing } from '../../../theme';
import { toOptions } from '../../../utils/toOptions';
import { useScoreForm } from '../hooks/useScoreForm';
import { ENDING_LABELS } from '../matchLabels';
import { typeDigit } from '../scoreEntry';
import { Keypad } from './Keypad';
import { ScoreGrid } from './ScoreGrid';

const ENDING_OPTIONS = toOptions(ENDING_LABELS);

function getKeypadHint({ isAppending, isTwoDigit }) {
  if (isAppending) {
    return 'Type the second digit, or tap the next box.';
  }
  return isTwoDigit ? 'This box takes two digits.' : null;
}

// One row in both forms, so that the keys do not move when a set decides the winner.
function SaveButtons({ followingMatch, save, saveAndAdd }) {
  if (!followingMatch) {
    return <Button label="Save score" onPress={save} />;
  }
  return (
    <View style={styles.buttons}>
      <Button variant="secondary" label="Save" aria-label="Save score" onPress={save} />
      <Button label={`Save and add ${followingMatch}`} onPress={saveAndAdd} style={styles.offer} />
    </View>
  );
}

/** @param {{match: import('../../../api/types').Match}} props */
export function ScoreSheet({ match }) {
  const navigation = useNavigation();
  const tournament = useSelector((state) => selectRecord(state, 'tournaments', match.tournamentId));
  const player = useSelector((state) => selectRecord(state, 'players', tournament.playerId));
  const { entry, setEntry, error, ...saveProps } = useScoreForm(match, player.id);
  return (
    <SheetScreen
      title={formatRound(match)}
      onClose={() => navigation.goBack()}
      footer={<SaveButtons {...saveProps} />}
    >
      <Text variant="secondary">{getKeypadHint(entry) ?? tournament.name}</Text>
      {error ? <Banner tone="danger" message={error} /> : null}
      <ScoreGrid
        entry={entry}
        onChange={setEntry}
        names={[player.name, match.opponentName || 'Opponent']}
      />
      <Keypad
        isDisabled={entry.ending === 'walkover'}
        onDigit={(digit) => setEntry((current) => typeDigit(current, digit))}
      />
      <PillGroup
        label="How it ended"
        options={ENDING_OPTIONS}
        value={entry.ending}
        onChange={(ending) => setEntry({ ...entry, ending })}
      />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  offer: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
