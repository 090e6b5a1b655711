import { useSelector } from 'react-redux';
import { SheetScreen, Text } from '../../../components';
import { selectRecord } from '../../../store';
import { ScoreSheet } from '../components/ScoreSheet';

export function MatchScoreScreen({ navigation, route }) {
  const match = useSelector((state) => selectRecord(state, 'matches', route.params.matchId));
  if (!match) {
    return (
      <SheetScreen title="This match was deleted" onClose={() => navigation.goBack()}>
        <Text color="textMuted">It was removed on another phone.</Text>
      </SheetScreen>
    );
  }
  return <ScoreSheet match={match} />;
}
