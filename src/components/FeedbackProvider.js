import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../constants/theme';
import { FeedbackContext } from '../hooks/useFeedback';
import { useIsWide } from '../hooks/useIsWide';
import { useModalFocus } from '../hooks/useModalFocus';
import { t } from '../i18n';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

// Keeps a snackbar clear of the tab bar and of footer buttons.
const SNACKBAR_OFFSET = 76;
// A longer text scrolls, so that the dialog's buttons stay in the window.
const DIALOG_TEXT_HEIGHT_RATIO = 0.55;

/** Renders the snackbar and the confirmation dialog of useFeedback above every screen and sheet. */
export function FeedbackProvider({ children }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [snackbar, setSnackbar] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const feedback = useMemo(
    () => ({
      showSnackbar: (message, options) =>
        setSnackbar((previous) => ({ ...options, message, key: (previous?.key ?? 0) + 1 })),
      askConfirmation: (options) =>
        new Promise((resolve) => setConfirmation({ ...options, resolve })),
    }),
    [],
  );

  function answerConfirmation(isConfirmed) {
    confirmation.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {confirmation && <ConfirmationDialog {...confirmation} onAnswer={answerConfirmation} />}
      {snackbar && (
        <Snackbar
          key={snackbar.key}
          visible
          duration={snackbar.actionLabel ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
          onDismiss={() => setSnackbar(null)}
          action={
            snackbar.actionLabel && {
              label: snackbar.actionLabel,
              onPress: () => snackbar.onAction(),
            }
          }
          // A snackbar without an action lets presses through to the controls that it covers.
          pointerEvents={snackbar.actionLabel ? 'box-none' : 'none'}
          wrapperStyle={[
            isWide ? styles.wideSnackbarWrapper : styles.snackbarWrapper,
            { paddingBottom: insets.bottom + SNACKBAR_OFFSET },
          ]}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </FeedbackContext>
  );
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const windowHeight = useWindowDimensions().height;
  const contentRef = useModalFocus(() => onAnswer(false));
  return (
    <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
      <Column ref={contentRef} role="alertdialog" aria-label={title} style={styles.dialogContent}>
        <ScrollView
          style={{ maxHeight: windowHeight * DIALOG_TEXT_HEIGHT_RATIO }}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.dialogTexts}
        >
          <Text role="heading" aria-level={2} variant="headline">
            {title}
          </Text>
          {message ? <Text color="onSurfaceVariant">{message}</Text> : null}
        </ScrollView>
        <Row wrap style={styles.dialogActions}>
          <Button
            mode="outlined"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
            grow
          />
          <Button
            label={confirmLabel}
            isDestructive={isDestructive}
            onPress={() => onAnswer(true)}
            grow
          />
        </Row>
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  snackbarWrapper: { alignSelf: 'center', maxWidth: sizes.sheetWidth },
  // In the centre it would cover the buttons of a tall sheet.
  wideSnackbarWrapper: { left: spacing.sm, maxWidth: 420 },
  snackbar: { borderRadius: radii.input },
  dialog: { alignSelf: 'center', width: '90%', maxWidth: 420 },
  dialogContent: {
    marginTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  dialogTexts: { gap: spacing.sm },
  dialogActions: { marginTop: spacing.md },
});
