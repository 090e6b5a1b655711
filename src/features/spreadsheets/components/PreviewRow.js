import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, BadgeRow, GroupedRow, ListRow, Text } from '../../../components';
import { selectRecord } from '../../../store';
import { spacing } from '../../../theme';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { describeRecord } from '../describeRecord';
import { describeIssue } from '../messages';

const STATUS_BADGES = {
  duplicate: { label: 'Duplicate', tone: 'warning', icon: 'content-copy' },
  invalid: { label: 'Problem', tone: 'danger', icon: 'alert-circle-outline' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};
const ISSUE_COLORS = { invalid: 'danger', skipped: 'textMuted' };

export const PreviewRow = memo(function PreviewRow({ row, collection, isFirst, isLast }) {
  const { record, status } = row;
  const { is24Hour } = useTimeFormat();
  const player = useSelector((state) => selectRecord(state, 'players', record?.playerId));
  const tournament = useSelector((state) =>
    selectRecord(state, 'tournaments', record?.tournamentId),
  );
  const { title, details } = record
    ? describeRecord(collection, record, { tournament, is24Hour })
    : { title: row.summary, details: [] };
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        accessible
        title={title}
        titleColor={record ? 'text' : 'textMuted'}
        subtitle={details.join('\n')}
      >
        {row.issues.map((issue) => (
          <Text
            key={`${issue.field}:${issue.code}`}
            variant="secondary"
            weight="medium"
            color={ISSUE_COLORS[status] ?? 'warning'}
          >
            {describeIssue(issue)}
          </Text>
        ))}
        <BadgeRow style={styles.badges}>
          <Badge label={`Row ${row.rowNumber}`} />
          {player ? <Badge label={player.name} /> : null}
          {STATUS_BADGES[status] ? <Badge {...STATUS_BADGES[status]} /> : null}
        </BadgeRow>
      </ListRow>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({ badges: { marginTop: spacing.sm } });
