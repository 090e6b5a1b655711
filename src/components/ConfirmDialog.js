import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { Keyboard, Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { createThemedStyles, layout, radius, spacing } from '../theme';
import { Button } from './Button';
import { DoubleTapShield } from './DoubleTapShield';
import { Scrim } from './Scrim';
import { Text } from './Text';

const ConfirmContext = createContext(null);

// iOS cannot present a Modal from the root while a sheet or a modal screen is presented.
function DialogOverlay({ label, onRequestClose, children }) {
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const handleCancel = () => onAnswer(false);
  return (
    <DialogOverlay label={title} onRequestClose={handleCancel}>
      <View style={styles.container} onAccessibilityEscape={handleCancel}>
        <Scrim onPress={handleCancel} />
        <View style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {message ? <Text color="textMuted">{message}</Text> : null}
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={handleCancel} />
          </View>
        </View>
        <DoubleTapShield />
      </View>
    </DialogOverlay>
  );
}

export function ConfirmProvider({ children }) {
  const [dialogProps, setDialogProps] = useState(null);
  const resolveRef = useRef(null);

  const confirm = useCallback((props) => {
    // A dialog that is replaced counts as cancelled, so that its caller does not wait forever.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setDialogProps(props);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed) {
    setDialogProps(null);
    resolveRef.current(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialogProps ? <ConfirmDialog {...dialogProps} onAnswer={handleAnswer} /> : null}
    </ConfirmContext>
  );
}

/**
 * @returns {(dialog: {title: string, message?: string, confirmLabel: string, cancelLabel?: string,
 *   isDestructive?: boolean}) => Promise<boolean>}
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { ...layout.center, flex: 1, padding: spacing.xxl },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xxl },
  buttons: { gap: spacing.sm, paddingHorizontal: spacing.xxl },
}));
