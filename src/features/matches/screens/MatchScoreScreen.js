import { shallowEqual, useSelector } from 'react-redux';
import { SheetScreen, Text } from '../../../components';
import { selectRecord } from '../../../store';
import { ScoreSheet } from '../components/ScoreSheet';

// The sheet edits its own copy of the result, so saving one does not render it again as it closes.
const isEqualExceptResult = (first, second) =>
  shallowEqual({ ...first, result: null }, { ...second, result: null });

export function MatchScoreScreen({ navigation, route }) {
  const match = useSelector(
    (state) => selectRecord(state, 'matches', route.params.matchId),
    isEqualExceptResult,
  );
  if (!match) {
    return (
      <SheetScreen title="This match was deleted" onClose={() => navigation.goBack()}>
        <Text color="textMuted">It was removed on another phone.</Text>
      </SheetScreen>
    );
  }
  return <ScoreSheet match={match} />;
}
