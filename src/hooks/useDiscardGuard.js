import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '../i18n';
import { useFeedback } from './useFeedback';

/** Returns a function that resolves to whether the user agrees to lose unsaved input. */
export function useDiscardConfirmation() {
  const { askConfirmation } = useFeedback();
  return () =>
    askConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}

/** Asks before a screen with unsaved input closes. Call the returned function after saving. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
