import { View } from 'react-native';
import { Badge, Icon, IconButton, Pill, Text, Touchable } from '../../../components';
import { createThemedStyles, layout, radius, sizes, spacing } from '../../../theme';
import {
  eraseCell,
  getWinner,
  selectCell,
  SET_INDEXES,
  toggleTiebreak,
  toggleTwoDigit,
} from '../scoreEntry';

const CELL_SIZE = 50;
// The cells have a fixed width, so that three sets fit beside a name.
const MAX_FONT_SCALE = 1.2;

function SetHeading({ setIndex, isTiebreak, onPress }) {
  const styles = useStyles();
  const color = isTiebreak ? 'accentText' : 'textMuted';
  return (
    <Touchable
      role="checkbox"
      aria-label={`Set ${setIndex + 1} is a match tiebreak`}
      aria-checked={isTiebreak}
      onPress={onPress}
      style={styles.heading}
    >
      <Text variant="overline" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Set {setIndex + 1}
      </Text>
      <View style={styles.tiebreakMark}>
        <Icon
          name={isTiebreak ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={14}
          color={color}
        />
        <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          TB
        </Text>
      </View>
    </Touchable>
  );
}

function TwoDigitKey({ isChecked, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label="10+, a score with two digits"
      aria-checked={isChecked}
      style={[
        styles.key,
        isChecked && styles.currentCell,
        touchableProps.isDisabled && styles.disabled,
      ]}
      {...touchableProps}
    >
      <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        10+
      </Text>
    </Touchable>
  );
}

function ScoreCell({ label, text, isCurrent, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}, ${text || 'empty'}`}
      style={[styles.cell, isCurrent && styles.currentCell]}
      {...touchableProps}
    >
      <Text variant="headline" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </Text>
    </Touchable>
  );
}

function WinnerMark({ entry, onChange, name, isPlayer }) {
  const { isWin, isAsked } = getWinner(entry);
  const isWinner = isWin === isPlayer;
  if (!isAsked) {
    return isWinner ? <Badge label="Won" tone="success" /> : null;
  }
  return (
    <Pill
      role="checkbox"
      label="Won"
      aria-label={`${name} won`}
      isSelected={isWinner}
      onPress={() => onChange({ ...entry, chosenIsWin: isPlayer })}
    />
  );
}

/** @param {{entry: import('../scoreEntry').ScoreEntry, names: [string, string]}} props */
export function ScoreGrid({ entry, onChange, names }) {
  const styles = useStyles();
  const isWalkover = entry.ending === 'walkover';
  const currentIndex = isWalkover ? null : entry.cellIndex;
  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.side}>
          <IconButton
            icon="backspace-outline"
            label="Erase"
            isDisabled={isWalkover}
            onPress={() => onChange(eraseCell(entry))}
          />
          <TwoDigitKey
            isChecked={entry.isTwoDigit}
            isDisabled={isWalkover}
            onPress={() => onChange(toggleTwoDigit(entry))}
          />
        </View>
        {SET_INDEXES.map((setIndex) => (
          <SetHeading
            key={setIndex}
            setIndex={setIndex}
            isTiebreak={entry.tiebreaks[setIndex]}
            onPress={() => onChange(toggleTiebreak(entry, setIndex))}
          />
        ))}
      </View>
      {names.map((name, sideIndex) => (
        <View key={sideIndex} style={styles.row}>
          <View style={styles.side}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <WinnerMark entry={entry} onChange={onChange} name={name} isPlayer={sideIndex === 0} />
          </View>
          {SET_INDEXES.map((setIndex) => {
            const cellIndex = setIndex * 2 + sideIndex;
            return (
              <ScoreCell
                key={setIndex}
                label={`${name}, set ${setIndex + 1}`}
                text={isWalkover ? '' : entry.cells[cellIndex]}
                isCurrent={cellIndex === currentIndex}
                isDisabled={isWalkover}
                onPress={() => onChange(selectCell(entry, cellIndex))}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: spacing.xs + 2 },
  row: { ...layout.row, gap: spacing.xs + 2 },
  side: { ...layout.row, flex: 1, gap: spacing.xs + 2 },
  name: { flexShrink: 1 },
  heading: { ...layout.center, width: CELL_SIZE, minHeight: sizes.touchTarget },
  tiebreakMark: { ...layout.row, gap: spacing.xs / 2 },
  key: {
    ...layout.center,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  disabled: { opacity: 0.4 },
  cell: {
    ...layout.center,
    width: CELL_SIZE,
    minHeight: CELL_SIZE,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  currentCell: { borderColor: colors.accentText, backgroundColor: colors.accentSurface },
}));
