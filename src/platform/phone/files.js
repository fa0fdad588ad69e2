import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

/** The pickers resolve to `{name, size, file}` for `api.upload`, or to null when cancelled. */
export const files = {
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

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
