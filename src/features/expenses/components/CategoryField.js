import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { PillGroup } from '../../../components';
import { CATEGORY_OPTIONS } from '../expenseLabels';

export function CategoryField() {
  const { field } = useController({ name: 'category' });
  return (
    <PillGroup
      label="Category"
      options={CATEGORY_OPTIONS}
      value={field.value}
      onChange={field.onChange}
      style={styles.pills}
    />
  );
}

// The width breaks the six pills into two rows of three.
const styles = StyleSheet.create({
  pills: { alignSelf: 'center', justifyContent: 'center', maxWidth: 300 },
});
