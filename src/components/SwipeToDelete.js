import { cloneElement, useRef, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

// At most one row is open: swiping another closes this one.
let lastSwipedRef = null;

export function closeSwipedRow() {
  lastSwipedRef?.current?.close();
}

/**
 * Swiping left reveals a Delete button named `label`. `children` is one pressable row, which also
 * gets a screen-reader action, because screen readers reserve the swipe.
 */
export function SwipeToDelete({ label, onDelete, children }) {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const swipeableRef = useRef(null);

  function handleDragStart() {
    if (lastSwipedRef !== swipeableRef) {
      closeSwipedRow();
      lastSwipedRef = swipeableRef;
    }
    setIsRevealed(true);
  }

  const renderDeleteButton = (_progress, _translation, swipeable) => (
    <View style={styles.slot}>
      {isRevealed ? (
        <Touchable
          aria-label={label}
          style={styles.button}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
        >
          <Icon name="trash-can-outline" color="danger" />
          <Text variant="caption" color="danger" maxFontSizeMultiplier={1.5}>
            Delete
          </Text>
        </Touchable>
      ) : null}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      {cloneElement(children, {
        // The release that ends a swipe, and the tap that closes the row, are not presses.
        isDisabled: isRevealed,
        accessibilityActions: DELETE_ACTIONS,
        onAccessibilityAction: () => onDelete(),
      })}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  slot: { width: 88, backgroundColor: colors.dangerSurface },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs / 2 },
}));
