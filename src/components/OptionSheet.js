import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { LIST_WINDOW_SIZE } from './listWindowSize';
import { Sheet } from './Sheet';

const MAX_UNVIRTUALIZED_OPTIONS = 12;

export function OptionRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      trailing={isSelected ? <Icon name="check-circle" size={24} color="accentText" /> : null}
      {...rowProps}
    />
  );
}

/** A single choice among `options`, each `{ value, label, description?, icon? }`. */
export function OptionSheet({ options, value, onSelect, header, ...sheetProps }) {
  const hasList = Boolean(header) || options.length > MAX_UNVIRTUALIZED_OPTIONS;

  const renderOption = (option) => (
    <OptionRow
      key={option.value}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => {
        sheetProps.onClose();
        onSelect(option.value);
      }}
    />
  );

  return (
    <Sheet hasList={hasList} {...sheetProps}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {hasList ? (
        <FlatList
          data={options}
          initialNumToRender={MAX_UNVIRTUALIZED_OPTIONS}
          keyExtractor={(option) => String(option.value)}
          windowSize={LIST_WINDOW_SIZE}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => renderOption(item)}
        />
      ) : (
        <View style={styles.rows}>{options.map(renderOption)}</View>
      )}
    </Sheet>
  );
}

/** A menu of `actions`, each `{ label, icon, onPress, description?, isDestructive? }`. */
export function ActionSheet({ actions, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.rows}>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={description}
            icon={icon}
            tone={isDestructive ? 'danger' : 'accent'}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  rows: { marginHorizontal: -spacing.lg },
});
