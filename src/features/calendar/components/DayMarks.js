import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { DeadlineDot, MARK_SIZE, SpanSegment } from './marks';

const MAX_LANE_COUNT = 4;
const MAX_DOT_COUNT = 4;
const MARK_GAP = 2;

function DeadlineDots({ deadlines, players }) {
  return (
    <View style={styles.dots}>
      {deadlines.slice(0, MAX_DOT_COUNT).map(({ kind, tournament }) => (
        <DeadlineDot key={`${tournament.id} ${kind}`} player={players[tournament.playerId]} />
      ))}
    </View>
  );
}

/** A day's bars, with its dots in the first empty lane or else below the bars. */
export function DayMarks({ day: { date, lanes, deadlines }, players }) {
  const visibleLanes = lanes.slice(0, MAX_LANE_COUNT);
  const hiddenCount = lanes.slice(MAX_LANE_COUNT).filter(Boolean).length;
  const hasExtraRow = deadlines.length > 0 && !visibleLanes.includes(null);
  const rows = hasExtraRow ? [...visibleLanes, null] : visibleLanes;
  const dotRowIndex = rows.indexOf(null);

  return (
    <View style={styles.marks}>
      {rows.map((tournament, rowIndex) =>
        tournament ? (
          <SpanSegment
            key={rowIndex}
            player={players[tournament.playerId]}
            isStart={date === tournament.startDate}
            isEnd={date === tournament.endDate}
          />
        ) : (
          <DeadlineDots
            key={rowIndex}
            deadlines={rowIndex === dotRowIndex ? deadlines : []}
            players={players}
          />
        ),
      )}
      {hiddenCount > 0 ? (
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
          +{hiddenCount}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { gap: MARK_GAP, paddingVertical: MARK_GAP },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: MARK_GAP, height: MARK_SIZE },
});
