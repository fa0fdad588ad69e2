import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { Notice } from '../../components/Notice';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { nameSchema } from '../../utils/fieldSchemas';
import { RecordEditor, RecordLoader } from './RecordEditor';
import { recordKinds } from './recordKinds';

const resolver = yupResolver(object({ name: nameSchema }));

export function CompanyEditorScreen({ route }) {
  const { companyById } = useProject();
  return (
    <RecordLoader kind={recordKinds.company} id={route.params?.companyId} recordById={companyById}>
      {(company) => <CompanyForm company={company} />}
    </RecordLoader>
  );
}

function CompanyForm({ company }) {
  const form = useForm({ resolver, defaultValues: { name: company?.name ?? '' } });
  return (
    <RecordEditor kind={recordKinds.company} record={company} form={form}>
      <Notice icon="shield-account-outline" message={t('setup.company.isolation')} />
    </RecordEditor>
  );
}
