import { useNavigation } from '@react-navigation/native';
import { ListRow, RowGroup } from '../../../components';

export function SpreadsheetRows() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="tray-arrow-down"
        title="Import a spreadsheet"
        subtitle="Tournaments or expenses, from CSV or Excel"
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="tray-arrow-up"
        title="Export a season"
        subtitle="As a CSV file that opens in Excel"
        onPress={() => navigation.navigate('Export')}
      />
    </RowGroup>
  );
}
