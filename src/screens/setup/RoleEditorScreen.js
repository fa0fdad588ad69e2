import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { FormField } from '../../components/FormField';
import { roleSwatches } from '../../constants/theme';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { nameSchema } from '../../utils/fieldSchemas';
import { ColorField } from './ColorField';
import { RecordEditor, RecordLoader } from './RecordEditor';
import { recordKinds } from './recordKinds';

const resolver = yupResolver(object({ name: nameSchema }));

export function RoleEditorScreen({ route }) {
  const { jobRoleById } = useProject();
  return (
    <RecordLoader kind={recordKinds.role} id={route.params?.jobRoleId} recordById={jobRoleById}>
      {(jobRole) => <RoleForm jobRole={jobRole} />}
    </RecordLoader>
  );
}

function suggestColor(jobRoles) {
  const unusedColor = roleSwatches.find((color) => jobRoles.every((role) => role.color !== color));
  return unusedColor ?? roleSwatches[jobRoles.length % roleSwatches.length];
}

function RoleForm({ jobRole }) {
  const { jobRoles } = useProject();
  const form = useForm({
    resolver,
    defaultValues: { name: jobRole?.name ?? '', color: jobRole?.color ?? suggestColor(jobRoles) },
  });
  return (
    <RecordEditor kind={recordKinds.role} record={jobRole} form={form}>
      <FormField form={form} name="color" as={ColorField} label={t('setup.role.color')} />
    </RecordEditor>
  );
}
