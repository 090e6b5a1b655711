import { FlatList, SectionList } from 'react-native';
import { GroupedRow } from './RowGroup';
import { useListContentStyle } from './screenInsets';

const renderGroupedRow = (row, index, items) => (
  <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
    {row}
  </GroupedRow>
);

/** A `FlatList` that fills a `Screen` and draws `renderRow(item)` as the rows of one card. */
export function GroupedList({ renderRow, hasAddButton, ...listProps }) {
  return (
    <FlatList
      contentContainerStyle={useListContentStyle({ hasAddButton })}
      renderItem={({ item, index }) => renderGroupedRow(renderRow(item), index, listProps.data)}
      {...listProps}
    />
  );
}

/** The same as a `SectionList`, with a card for each section. A section can have its own `renderRow`. */
export function GroupedSectionList({ renderRow, ...listProps }) {
  return (
    <SectionList
      contentContainerStyle={useListContentStyle()}
      stickySectionHeadersEnabled={false}
      renderItem={({ item, index, section }) =>
        renderGroupedRow((section.renderRow ?? renderRow)(item), index, section.data)
      }
      {...listProps}
    />
  );
}
