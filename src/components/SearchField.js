import { StyleSheet } from 'react-native';
import { radius } from '../theme';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      variant="plain"
      color="textMuted"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={value ? clearButton : null}
      frameStyle={styles.frame}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.full } });
