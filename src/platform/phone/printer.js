import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { files } from './files';

// A4 in points. iOS reads `margins`; Android reads the document's @page rule instead.
const PAGE = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 34, left: 34 } };
// iOS rejects with this code when the user closes the print dialog. Android resolves as soon as
// its dialog opens, and reports later failures itself.
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';
const MAX_FILE_NAME_LENGTH = 60;

function createPdfName(title) {
  return `${title.replace(/[\s"#%*/:<>?[\\\]|]+/g, '-').slice(0, MAX_FILE_NAME_LENGTH)}.pdf`;
}

export const printer = {
  /** Resolves when the job is sent or cancelled, and rejects when printing fails. */
  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE });
    } catch (error) {
      if (error.code !== CANCELLED_CODE) throw error;
    }
  },

  async sharePdf(html, title) {
    const renderedFile = new File((await printToFileAsync({ html, ...PAGE })).uri);
    const bytes = await renderedFile.bytes();
    renderedFile.delete();
    await files.shareFile({ name: createPdfName(title), mimeType: 'application/pdf', bytes });
  },
};
