import { useState } from 'react';
import { Button } from '../../../components/Button';
import { OptionSheet } from '../../../components/OptionSheet';
import { useFeedback } from '../../../hooks/useFeedback';
import { useMutation } from '../../../hooks/useMutation';
import { useProject } from '../../../hooks/useProject';
import { useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';

/** Replaces the map's image with an upload, or with the default map. */
export function MapImageButton() {
  const { project } = useProject();
  const { files } = useServices();
  const { showSnackbar } = useFeedback();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const putImage = (api, key) =>
    api.put('/projects/{id}/map-image', { path: { id: project.id }, body: { key } });
  const { mutate: restoreImage } = useMutation(putImage);
  const { mutate: changeImage, isPending } = useMutation(
    async (api, file) => {
      const fields = { project_id: project.id, purpose: 'site_map' };
      const upload = file && (await api.upload('/media', { fields, file }));
      await putImage(api, upload?.key);
    },
    {
      onSuccess: () =>
        showSnackbar(t('onSite.map.imageChanged'), {
          actionLabel: t('common.undo'),
          onAction: () => restoreImage(project.map_image_key),
        }),
    },
  );

  async function uploadImage() {
    try {
      const picked = await files.pickImage();
      if (picked) await changeImage(picked.file);
    } catch {
      showSnackbar(t('common.unexpectedError'));
    }
  }

  const options = [
    {
      value: 'upload',
      icon: 'image-plus',
      label: t('onSite.map.upload'),
      description: t('onSite.map.uploadHint'),
    },
    project.map_image_key && {
      value: 'default',
      icon: 'map-outline',
      label: t('onSite.map.useDefault'),
    },
  ].filter(Boolean);

  return (
    <>
      <Button
        mode="outlined"
        size="compact"
        icon="image-outline"
        label={t('onSite.map.image')}
        isLoading={isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <OptionSheet
          title={t('onSite.map.image')}
          options={options}
          onChange={(choice) => (choice === 'upload' ? uploadImage() : changeImage())}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
