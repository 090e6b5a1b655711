import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RATING_SYSTEMS } from '../../../../server/src/domain/ratings.js';
import { Badge, Card, PillGroup, Text, WaitingToSync } from '../../../components';
import { layout, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatRatingValue, SYSTEM_LABELS, toSystemOption } from '../ratingLabels';
import { getRatingChange } from '../ratingTrend';
import { setRatingSystem } from '../selectors';
import { RatingChart } from './RatingChart';

function ChangeBadge({ ratings }) {
  const change = getRatingChange(ratings);
  // Hidden from screen readers, for which the chart's description states the change in words.
  return change ? (
    <View aria-hidden>
      <Badge
        label={change.amount}
        icon={change.isBetter ? 'arrow-up' : 'arrow-down'}
        tone={change.isBetter ? 'success' : 'neutral'}
      />
    </View>
  ) : null;
}

/** `history` comes from `selectRatingHistory` and has at least one rating. */
export function RatingCard({ history: { systems, system, ratings }, children }) {
  const dispatch = useDispatch();
  const latest = ratings.at(-1);
  return (
    <Card gap="sm">
      <View style={styles.header}>
        <View style={styles.summary}>
          <Text variant="overline">{SYSTEM_LABELS[system]}</Text>
          <View style={styles.valueRow}>
            <Text variant="hero" isTabular>
              {formatRatingValue(latest)}
            </Text>
            <ChangeBadge ratings={ratings} />
          </View>
        </View>
        {systems.length > 1 ? (
          <PillGroup
            label="Rating system"
            options={systems.map(toSystemOption)}
            value={system}
            onChange={(value) => dispatch(setRatingSystem(value))}
            style={styles.pills}
          />
        ) : null}
      </View>
      {ratings.length > 1 ? (
        <RatingChart ratings={ratings} />
      ) : (
        <Text variant="secondary">
          {`As of ${formatDate(latest.recordedOn)}. Add another to see the trend.`}
        </Text>
      )}
      {ratings.length > 1 && !RATING_SYSTEMS[system].isHigherBetter ? (
        <Text variant="secondary">Up is better: a lower number draws higher.</Text>
      ) : null}
      <WaitingToSync id={latest.id} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // With `wrap-reverse`, pills that do not fit beside the value wrap above it and keep their position.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  summary: { flexShrink: 1 },
  valueRow: { ...layout.wrapRow, columnGap: spacing.sm },
  pills: { flexShrink: 1 },
});
