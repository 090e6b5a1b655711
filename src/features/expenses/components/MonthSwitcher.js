import { StyleSheet, View } from 'react-native';
import { Pill, PillRow } from '../../../components';
import { spacing } from '../../../theme';
import { addMonths, getMonthParts } from '../../../utils/months';

/** Steps to the month before or after `month`, within its year. */
export function MonthSwitcher({ month, onChange }) {
  function renderPill(monthCount, iconProps) {
    const target = addMonths(month, monthCount);
    const { year, monthName } = getMonthParts(target);
    return year === getMonthParts(month).year ? (
      <Pill label={monthName} onPress={() => onChange(target)} {...iconProps} />
    ) : (
      <View />
    );
  }

  return (
    <PillRow style={styles.row}>
      {renderPill(-1, { icon: 'chevron-left' })}
      {renderPill(1, { trailingIcon: 'chevron-right' })}
    </PillRow>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
