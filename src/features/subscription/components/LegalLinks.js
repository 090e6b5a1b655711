import { StyleSheet, View } from 'react-native';
import { Button, useOpenUrl } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';

const PAGES = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

export function LegalLinks() {
  const { apiBaseUrl } = useServices();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.row}>
      {PAGES.map(({ label, path }) => (
        <Button
          key={path}
          role="link"
          label={label}
          variant="text"
          isCompact
          onPress={() => openUrl(`${apiBaseUrl}${path}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xxl },
});
