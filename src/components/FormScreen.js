import { useCallback, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { createThemedStyles, spacing } from '../theme';
import { ScrollToFieldContext } from './fields/Field';
import { SaveButton } from './SaveButton';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { useBottomInset } from './screenInsets';

/**
 * Provides `form` to the fields among its children. `spaceBelowFocus` stays visible between the
 * focused input and the keyboard, as for suggestions.
 */
export function FormScreen({
  form,
  title,
  leading = 'close',
  right,
  saveLabel,
  onSave,
  isSaving = false,
  isSaveDisabled = false,
  spaceBelowFocus = spacing.xxl,
  children,
}) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = Math.max(useBottomInset(), spacing.md);

  const scrollToField = useCallback((fieldView) => {
    fieldView.measureLayout(contentRef.current, (_x, y) => {
      scrollRef.current.scrollTo({ y: y - spacing.lg });
    });
  }, []);

  return (
    <Screen header={<ScreenHeader title={title} leading={leading} right={right} />}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spaceBelowFocus}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToFieldContext value={scrollToField}>
            <FormProvider {...form}>{children}</FormProvider>
          </ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom }]}
        >
          <SaveButton
            label={saveLabel}
            isSaving={isSaving}
            isDisabled={isSaveDisabled}
            onSave={onSave}
          />
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
