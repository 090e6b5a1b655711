import { useState } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { durations } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useTimedValue } from './useTimedValue';

const CHECKED_MARK = <Icon name="check-circle" size={28} color="accentText" />;
const UNCHECKED_MARK = <Icon name="circle-outline" size={28} color="textMuted" />;

function GrowingMark() {
  const scale = useTimedValue(1, durations.short, 0.5);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={scaleStyle}>{CHECKED_MARK}</Animated.View>;
}

/** Only a mark that appears after the mount is animated, so opening a list mounts no animation. */
function CheckMark({ isChecked }) {
  const [wasUnchecked, setWasUnchecked] = useState(!isChecked);
  if (!isChecked && !wasUnchecked) {
    setWasUnchecked(true);
  }
  if (!isChecked) {
    return UNCHECKED_MARK;
  }
  return wasUnchecked ? <GrowingMark /> : CHECKED_MARK;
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
