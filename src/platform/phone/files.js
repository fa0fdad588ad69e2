import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { deleteDownloads, saveDownload } from './downloads';

/** The pickers resolve to `{name, size, file}` for `api.upload`, or to null when cancelled. */
export const files = {
  async shareFile({ name, mimeType, bytes }) {
    const file = await saveDownload(name, bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  /** Deletes the shared files and cached images, which hold personal data. */
  deleteDownloads,

  // Android reports CSV files under many MIME types, so the server judges the content instead.
  async pickDocument() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return asset ? { name: asset.name, size: asset.size, file: new File(asset.uri) } : null;
  },

  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      // Makes iOS deliver HEIC photos as JPEG.
      preferredAssetRepresentationMode: 'compatible',
    });
    const asset = assets?.[0];
    return asset ? { name: asset.fileName, size: asset.fileSize, file: new File(asset.uri) } : null;
  },
};
