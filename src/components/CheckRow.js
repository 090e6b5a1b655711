import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { durations } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useTimedValue } from './useTimedValue';

const MARK_SIZE = 28;

function CheckMark({ isChecked }) {
  const scale = useTimedValue(isChecked ? 1 : 0.5, durations.short);
  const markStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View style={styles.mark}>
      {isChecked ? null : <Icon name="circle-outline" size={MARK_SIZE} color="textMuted" />}
      <Animated.View style={markStyle}>
        {isChecked ? <Icon name="check-circle" size={MARK_SIZE} color="accentText" /> : null}
      </Animated.View>
    </View>
  );
}

export function CheckRow({ isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={<CheckMark isChecked={isChecked} />}
      hasChevron={false}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ mark: { width: MARK_SIZE, justifyContent: 'center' } });
