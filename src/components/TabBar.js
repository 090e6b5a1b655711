import { memo } from 'react';
import { Platform, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles, durations, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTransitionStyle } from './useTransitionStyle';

const ICON_SIZE = 24;

// iOS has no trait for the roles `tablist` and `tab`. VoiceOver recognizes tabs by `tabbar`.
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

const TAB_ICONS = {
  Tournaments: { active: 'trophy', inactive: 'trophy-outline' },
  Season: { active: 'chart-box', inactive: 'chart-box-outline' },
  Calendar: { active: 'calendar-month', inactive: 'calendar-month-outline' },
  Assistant: { active: 'message-text', inactive: 'message-text-outline' },
  More: { active: 'dots-horizontal-circle', inactive: 'dots-horizontal-circle-outline' },
};

function TabContent({ name, routeKey, isActive, navigation }) {
  const styles = useStyles();
  const color = isActive ? 'tabActive' : 'textMuted';
  const transition = useTransitionStyle('transform', durations.medium);

  function handlePress() {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isActive && !event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={handlePress}
      style={styles.tab}
    >
      <Icon
        name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
        size={ICON_SIZE}
        color={color}
      />
      <Animated.View
        style={[styles.indicator, { transform: [{ scaleX: isActive ? 1 : 0 }] }, transition]}
      />
      <Text
        variant="caption"
        weight={isActive ? 'bold' : 'medium'}
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {name}
      </Text>
    </Touchable>
  );
}

// The navigator renders the bar twice on each change of tab.
const Tab = memo(TabContent);

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View
      {...ROLE_PROPS}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          isActive={index === state.index}
          routeKey={route.key}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  indicator: {
    width: 18,
    height: 3,
    marginVertical: 2,
    borderRadius: radius.full,
    backgroundColor: colors.accentText,
  },
  // At 320 pt, "Tournaments" is slightly wider than its tab.
  label: { width: '112%', maxWidth: '112%', fontSize: 11 },
}));
