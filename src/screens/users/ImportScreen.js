import { useState } from 'react';
import { getErrorMessage } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SelectField } from '../../components/SelectField';
import { useMutation } from '../../hooks/useMutation';
import { useProject } from '../../hooks/useProject';
import { useServices } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { listCompanyOptions } from './accountOptions';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { countOutcomes } from './importRows';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export function ImportScreen({ navigation }) {
  const { project } = useProject();
  const { files } = useServices();
  const [companyId, setCompanyId] = useState(null);
  const [upload, setUpload] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const onError = (error) => setErrorMessage(getErrorMessage(error));

  async function uploadList(api, pickedFile, isDryRun) {
    setErrorMessage(null);
    const fields = { project_id: project.id, company_id: companyId ?? '', dry_run: isDryRun };
    const result = await api.upload('/users/import', { fields, file: pickedFile.file });
    setUpload({ pickedFile, result, isSaved: !isDryRun });
  }

  const dryRun = useMutation((api, pickedFile) => uploadList(api, pickedFile, true), { onError });
  const save = useMutation((api) => uploadList(api, upload.pickedFile, false), { onError });

  async function pickList() {
    const pickedFile = await files.pickDocument().catch(onError);
    if (!pickedFile) return;
    setUpload(null);
    if (pickedFile.size > MAX_FILE_BYTES) setErrorMessage(t('users.import.tooLarge'));
    else await dryRun.mutate(pickedFile);
  }

  const counts = upload && countOutcomes(upload.result.rows);
  const saveCount = counts && counts.new + counts.updated;
  const header = (
    <ScreenHeader
      title={t('users.import.title')}
      subtitle={upload?.pickedFile.name ?? project.name}
    />
  );

  if (!upload) {
    return (
      <Screen
        background="surface"
        header={header}
        errorMessage={errorMessage}
        footer={
          <Button
            icon="tray-arrow-up"
            label={t(dryRun.isPending ? 'users.import.checking' : 'users.import.choose')}
            isLoading={dryRun.isPending}
            onPress={pickList}
            grow
          />
        }
      >
        <Instructions companyId={companyId} onChangeCompany={setCompanyId} />
      </Screen>
    );
  }
  if (save.isPending) {
    return (
      <Screen header={header}>
        <ImportProgress totalCount={saveCount} />
      </Screen>
    );
  }

  const primaryAction = upload.isSaved
    ? { label: t('users.onboarding.title'), onPress: () => navigation.replace('Onboarding') }
    : {
        label: t('users.import.submit', { count: saveCount }),
        isDisabled: saveCount === 0,
        onPress: save.mutate,
      };
  return (
    <Screen
      header={header}
      errorMessage={errorMessage}
      footer={
        <>
          <Button mode="outlined" label={t('users.import.chooseAnother')} onPress={pickList} grow />
          <Button {...primaryAction} grow />
        </>
      }
    >
      <ImportPreview result={upload.result} counts={counts} isSaved={upload.isSaved} />
    </Screen>
  );
}

function Instructions({ companyId, onChangeCompany }) {
  const { companies } = useProject();
  const { files } = useServices();
  const template = useMutation(async (api) =>
    files.shareFile(await api.download('/users/import/template')),
  );

  return (
    <ScrollContent>
      <EmptyState
        icon="table-account"
        title={t('users.import.introTitle')}
        message={t('users.import.introMessage')}
      />
      {companies.length > 0 && (
        <SelectField
          label={t('users.import.defaultCompany')}
          emptyLabel={t('common.noCompany')}
          options={listCompanyOptions(companies)}
          value={companyId}
          onChange={onChangeCompany}
        />
      )}
      <SectionHeader title={t('users.import.columnsTitle')} />
      <Card divided>
        <ListRow
          icon="table-column"
          title={t('users.import.requiredColumns')}
          subtitle={t('users.import.optionalColumns')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('users.import.template')}
          titleColor="primaryText"
          onPress={template.mutate}
        />
      </Card>
    </ScrollContent>
  );
}
