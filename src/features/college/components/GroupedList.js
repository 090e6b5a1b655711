import { FlatList } from 'react-native';
import { GroupedRow, useListContentStyle } from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';

/** A virtualized card of rows, with pull-to-refresh. `RowComponent` receives `item`. */
export function GroupedList({ data, RowComponent, hasAddButton, ...listProps }) {
  return (
    <FlatList
      data={data}
      contentContainerStyle={useListContentStyle({ hasAddButton })}
      refreshControl={useRefreshControl()}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === data.length - 1}>
          <RowComponent item={item} />
        </GroupedRow>
      )}
      {...listProps}
    />
  );
}
