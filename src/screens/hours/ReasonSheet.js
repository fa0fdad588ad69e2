import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { t } from '../../i18n';
import { createReasonSchema, ReasonField } from './ReasonField';

/** Asks the reason for `purpose` ('reject', 'reopen' or 'dismiss') and runs `send(api, reason)`. */
export function ReasonSheet({ purpose, subtitle, send, onSuccess, onClose }) {
  const confirmDiscard = useDiscardConfirmation();
  const form = useForm({
    resolver: yupResolver(object({ reason: createReasonSchema(purpose) })),
    defaultValues: { reason: '' },
  });
  const { submit, isPending, errorMessage } = useFormSubmit(
    form,
    (api, { reason }) => send(api, reason),
    {
      onSuccess: (result) => {
        onClose();
        onSuccess(result);
      },
    },
  );

  async function requestClose() {
    if (!form.getValues('reason') || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(`hours.reasons.${purpose}.title`)}
      subtitle={subtitle}
      onClose={requestClose}
      errorMessage={errorMessage}
      footer={
        <Button
          label={t(`hours.reasons.${purpose}.submit`)}
          isDestructive={purpose !== 'reopen'}
          isLoading={isPending}
          onPress={submit}
          grow
        />
      }
    >
      <ReasonField form={form} purpose={purpose} />
    </Sheet>
  );
}
