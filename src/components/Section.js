import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { SectionHeader } from './SectionHeader';

export function Section({ children, ...headerProps }) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The header's touch target already provides part of the gap above it.
  section: { marginTop: -spacing.sm },
  content: { gap: spacing.sm + 2 },
});
