import { useRef, useState } from 'react';
import { getErrorMessage } from '../api/ApiError';
import { t } from '../i18n';
import { renderDocument } from '../services/printing/renderDocument';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

/**
 * Prints what `loadDocument(api)` resolves to; renderDocument describes its shape. Returns
 * `{print, sharePdf, isPending}`. Neither function rejects, and `sharePdf` is undefined in a
 * browser, whose print dialog saves PDFs itself.
 */
export function usePrint(loadDocument) {
  const { api, services } = useRuntime();
  const { printer } = services;
  const { showSnackbar } = useFeedback();
  const [isPending, setIsPending] = useState(false);
  const isRunningRef = useRef(false);

  async function outputDocument(sendToDevice, failureMessage) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      const printDocument = await loadDocument(api);
      await sendToDevice(renderDocument(printDocument), printDocument.title).catch(() =>
        showSnackbar(failureMessage, {
          actionLabel: t('common.retry'),
          onAction: () => outputDocument(sendToDevice, failureMessage),
        }),
      );
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return {
    print: () => outputDocument(printer.printHtml, t('printing.printFailed')),
    sharePdf: printer.sharePdf && (() => outputDocument(printer.sharePdf, t('printing.pdfFailed'))),
    isPending,
  };
}
