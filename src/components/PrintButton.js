import { useState } from 'react';
import { usePrint } from '../hooks/usePrint';
import { t } from '../i18n';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { OptionSheet } from './OptionSheet';

/**
 * Prints the document of `loadDocument` (see usePrint), and on a phone offers it as a PDF too.
 * `isIconOnly` suits a screen header; other props go to the button.
 */
export function PrintButton({
  label = t('printing.print'),
  loadDocument,
  isIconOnly,
  isDisabled,
  ...buttonProps
}) {
  const { print, sharePdf, isPending } = usePrint(loadDocument);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const onPress = sharePdf ? () => setIsMenuOpen(true) : print;
  const commonProps = { icon: 'printer-outline', label, onPress, ...buttonProps };

  return (
    <>
      {isIconOnly ? (
        <IconButton {...commonProps} isDisabled={isDisabled || isPending} />
      ) : (
        <Button mode="outlined" {...commonProps} isDisabled={isDisabled} isLoading={isPending} />
      )}
      {isMenuOpen && (
        <OptionSheet
          title={label}
          options={[
            {
              value: 'print',
              icon: 'printer-outline',
              label: t('printing.sendToPrinter'),
              // The system's dialog does not tell the app that it found no printer.
              description: t('printing.noPrinterHint'),
            },
            { value: 'pdf', icon: 'file-pdf-box', label: t('printing.sharePdf') },
          ]}
          onChange={(choice) => (choice === 'pdf' ? sharePdf() : print())}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
