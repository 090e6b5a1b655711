import { StyleSheet, useWindowDimensions } from 'react-native';
import { HeaderBar, IconButton, Text } from '../../../components';
import { getMonthParts } from '../../../utils/months';

// On a narrower screen "September 2027" does not fit beside the buttons at the title size.
const MIN_TITLE_SCREEN_WIDTH = 360;

export function MonthHeader({ month, onStep }) {
  const { year, monthName } = getMonthParts(month);
  const variant = useWindowDimensions().width < MIN_TITLE_SCREEN_WIDTH ? 'headline' : 'title';
  return (
    <HeaderBar>
      <Text role="heading" variant={variant} weight="extraBold" style={styles.title}>
        {monthName}{' '}
        <Text variant={variant} weight="regular" color="textMuted">
          {year}
        </Text>
      </Text>
      <IconButton icon="chevron-left" label="Previous month" onPress={() => onStep(-1)} />
      <IconButton icon="chevron-right" label="Next month" onPress={() => onStep(1)} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
