import { createContext, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../theme';
import { useBottomInset, useListContentStyle } from './screenInsets';

/** An element that every screen shows below its header, such as the Offline banner. */
export const ScreenBannerContext = createContext(null);

export function Screen({ header, footer, children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const footerPadding = Math.max(useBottomInset(), spacing.md);
  const banner = useContext(ScreenBannerContext);
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      {header ? banner : null}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: footerPadding }]}>{footer}</View>
      ) : null}
    </View>
  );
}

/** A `Screen` whose children scroll. Long lists use `Screen` with a virtualized list instead. */
export function ScrollScreen({ header, footer, children, ...scrollProps }) {
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
        {...scrollProps}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
