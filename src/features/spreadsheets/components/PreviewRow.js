import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, BadgeRow, CheckRow, GroupedRow, Icon, ListRow, Text } from '../../../components';
import { selectRecord } from '../../../store';
import { spacing } from '../../../theme';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { selectCostAgreement } from '../../expenses/selectors';
import { describeMatch, describeRecord } from '../describeRecord';
import { describeIssue } from '../messages';

const STATUS_BADGES = {
  duplicate: { label: 'Duplicate', tone: 'warning', icon: 'content-copy' },
  invalid: { label: 'Problem', tone: 'danger', icon: 'alert-circle-outline' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};
const ISSUE_COLORS = { invalid: 'danger', skipped: 'textMuted' };
// The size of CheckRow's mark, so that the text of all rows is aligned.
const ICON_SIZE = 28;

function RowStatus({ row, collection }) {
  const { record, status, match } = row;
  const player = useSelector((state) => selectRecord(state, 'players', record?.playerId));
  const savedRecord = useSelector((state) => selectRecord(state, collection, match?.recordId));
  const messages = [
    ...row.issues.map(describeIssue),
    describeMatch(collection, match, savedRecord),
  ];
  return (
    <>
      {messages.filter(Boolean).map((message) => (
        <Text
          key={message}
          variant="secondary"
          weight="medium"
          color={ISSUE_COLORS[status] ?? 'warning'}
        >
          {message}
        </Text>
      ))}
      <BadgeRow style={styles.badges}>
        <Badge label={`Row ${row.rowNumber}`} />
        {player ? <Badge label={player.name} /> : null}
        {STATUS_BADGES[status] ? <Badge {...STATUS_BADGES[status]} /> : null}
      </BadgeRow>
    </>
  );
}

function RecordRow({ row: { record, entryFee }, collection, children, ...checkProps }) {
  const { is24Hour } = useTimeFormat();
  const tournament = useSelector((state) =>
    selectRecord(state, 'tournaments', record.tournamentId),
  );
  const agreement = useSelector(selectCostAgreement);
  const context = { tournament, entryFee, agreement, is24Hour };
  const { title, details } = describeRecord(collection, record, context);
  return (
    <CheckRow title={title} subtitle={details.join('\n')} style={styles.row} {...checkProps}>
      {children}
    </CheckRow>
  );
}

export const PreviewRow = memo(function PreviewRow(props) {
  const { row, collection, isIncluded, isDisabled, onToggle, isFirst, isLast } = props;
  const status = <RowStatus row={row} collection={collection} />;
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      {row.record ? (
        <RecordRow
          row={row}
          collection={collection}
          isChecked={isIncluded}
          isDisabled={isDisabled}
          onChange={() => onToggle(row.rowNumber)}
        >
          {status}
        </RecordRow>
      ) : (
        <ListRow
          accessible
          title={row.summary}
          titleColor="textMuted"
          leading={<Icon name="minus" size={ICON_SIZE} color="textMuted" />}
          style={styles.row}
        >
          {status}
        </ListRow>
      )}
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  badges: { marginTop: spacing.sm },
});
