import { useState } from 'react';
import {
  Badge,
  Banner,
  ListRow,
  OptionSheet,
  PillField,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  Text,
} from '../../../components';
import { assignColumn, listMissingFields } from '../importRules';
import { FIELD_LABELS } from '../labels';
import { StepFooter } from './StepFooter';

const UNUSED_LABEL = 'Leave out';

function listColumns({ columns }, columnIndexes) {
  return columns
    .map(({ header, sample }, index) => ({
      index,
      sample,
      title: header || `Column ${index + 1}`,
      isEmpty: !header && !sample,
      field: Object.keys(columnIndexes).find((field) => columnIndexes[field] === index) ?? null,
    }))
    .filter((column) => !column.isEmpty);
}

function ColumnRow({ column: { title, sample, field }, onPress }) {
  const label = FIELD_LABELS[field] ?? UNUSED_LABEL;
  return (
    <ListRow
      title={title}
      subtitle={sample}
      trailing={<Badge label={label} tone={field ? 'accent' : 'neutral'} />}
      aria-label={`${title}: ${label}`}
      hasChevron
      onPress={onPress}
    />
  );
}

export function ColumnsStep({ flow }) {
  const { preview } = flow;
  const { suggestedCollection } = preview;
  const [columnIndexes, setColumnIndexes] = useState(preview.columnIndexes);
  const [editedColumn, setEditedColumn] = useState(null);
  const missingLabels = listMissingFields(preview.fields, columnIndexes).map(({ name }) =>
    FIELD_LABELS[name].toLowerCase(),
  );
  const footer = (
    <StepFooter
      request={flow}
      label="Continue"
      isDisabled={missingLabels.length > 0}
      onPress={() => flow.applyChoices({ columnIndexes })}
    />
  );
  return (
    <ScrollScreen header={<ScreenHeader title="Match columns" />} footer={footer}>
      <Text color="textMuted">
        Here’s how we read {flow.source.file?.name ?? 'your rows'}. Tap a column to change it.
      </Text>
      {preview.sheetNames.length > 1 ? (
        <PillField
          label="Sheet"
          options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
          value={preview.sheetName}
          onChange={flow.selectSheet}
        />
      ) : null}
      {suggestedCollection ? (
        <Banner
          tone="warning"
          message={`These look like ${suggestedCollection}, not ${flow.collection}.`}
          action={{
            label: `Import as ${suggestedCollection}`,
            onPress: () => flow.switchCollection(suggestedCollection),
          }}
        />
      ) : null}
      {missingLabels.length > 0 ? (
        <Banner
          tone="warning"
          message={`Choose a column for the ${missingLabels.join(' and ')}.`}
        />
      ) : null}
      <RowGroup>
        {listColumns(preview, columnIndexes).map((column) => (
          <ColumnRow key={column.index} column={column} onPress={() => setEditedColumn(column)} />
        ))}
      </RowGroup>
      <OptionSheet
        isOpen={editedColumn !== null}
        title={editedColumn?.title}
        options={[
          { value: null, label: UNUSED_LABEL },
          ...preview.fields.map(({ name }) => ({ value: name, label: FIELD_LABELS[name] })),
        ]}
        value={editedColumn?.field}
        onSelect={(field) =>
          setColumnIndexes(assignColumn(columnIndexes, editedColumn.index, field))
        }
        onClose={() => setEditedColumn(null)}
      />
    </ScrollScreen>
  );
}
