import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { isRowIncluded } from '../../../../server/src/domain/spreadsheets';
import {
  Banner,
  Button,
  PillGroup,
  RowGroup,
  Screen,
  ScreenHeader,
  SwitchRow,
  useListContentStyle,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { useRowSelection } from '../hooks/useRowSelection';
import { groupRows, listRecordsToSave } from '../importRules';
import { PreviewRow } from './PreviewRow';
import { RecordSummary } from './RecordSummary';
import { StepFooter } from './StepFooter';

export function PreviewStep({ flow }) {
  const { collection, preview } = flow;
  const contentStyle = useListContentStyle();
  const [filter, setFilter] = useState('all');
  const { selection, toggleRow, setShouldSaveDuplicates } = useRowSelection(preview.rows);
  const groups = groupRows(preview.rows);
  const { records, entryFees } = listRecordsToSave(preview.rows, selection);
  const getRows = (value) => groups.find((group) => group.value === value)?.rows ?? [];
  const visibleRows = getRows(filter);
  const problemCount = getRows('invalid').length;
  const duplicateCount = getRows('duplicate').length;

  const listHeader = (
    <View style={styles.header}>
      <RecordSummary
        label="Ready to import"
        collection={collection}
        records={records}
        entryFees={entryFees}
      />
      {problemCount > 0 ? (
        <Banner
          tone="warning"
          message={`${formatCount(problemCount, 'rows')} with a problem will be left out. You can fix the sheet and import it again later.`}
        />
      ) : null}
      {preview.questions.length > 0 ? (
        <Button
          label="Change answers"
          variant="text"
          isCompact
          isDisabled={flow.isRunning}
          onPress={() => flow.goToStep('questions')}
        />
      ) : null}
      {duplicateCount > 0 ? (
        <RowGroup>
          <SwitchRow
            title="Import duplicates too"
            subtitle={`${formatCount(duplicateCount, 'rows')} already saved or listed twice`}
            isOn={selection.shouldSaveDuplicates}
            isDisabled={flow.isRunning}
            onChange={setShouldSaveDuplicates}
          />
        </RowGroup>
      ) : null}
      {groups.length > 1 ? (
        <PillGroup
          label="Rows to show"
          options={groups.map(({ value, label, rows }) => ({
            value,
            label: `${label} ${rows.length}`,
          }))}
          value={filter}
          onChange={setFilter}
        />
      ) : null}
    </View>
  );

  const footer = (
    <StepFooter
      request={flow}
      label={
        records.length > 0
          ? `Import ${formatCount(records.length, collection)}`
          : 'Nothing to import'
      }
      isDisabled={records.length === 0 || flow.isOutdated}
      errorAction={
        flow.isOutdated ? { label: 'Refresh', onPress: () => flow.applyChoices({}) } : undefined
      }
      onPress={() => flow.confirm(selection, records)}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Preview" />} footer={footer}>
      <FlatList
        data={visibleRows}
        keyExtractor={(row) => String(row.rowNumber)}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }) => (
          <PreviewRow
            row={item}
            collection={collection}
            isIncluded={isRowIncluded(item, selection)}
            isDisabled={flow.isRunning}
            onToggle={toggleRow}
            isFirst={index === 0}
            isLast={index === visibleRows.length - 1}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, marginBottom: spacing.sm } });
