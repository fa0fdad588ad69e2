import { useController } from 'react-hook-form';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SelectField } from '../../components/SelectField';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { listCompanyOptions, servesPosts } from './accountOptions';
import { ALL_COMPANIES, NOT_A_MEMBER, OWN_STAFF } from './userForm';

const createOption = (value, textKey = value) => ({
  value,
  label: t(`users.editor.companyOptions.${textKey}.label`),
  description: t(`users.editor.companyOptions.${textKey}.description`),
});

/** Returns the project's unarchived records, and the archived ones that the user already has. */
function listChoices(recordById, storedIds) {
  return [...recordById.values()].filter(
    (record) => !record.is_archived || storedIds.includes(record.id),
  );
}

/** The company of the user in the open project, and the posts of a lead or kiosk. */
export function MembershipFields({ form, appRole }) {
  const { project, companyById } = useProject();
  const { field, fieldState, formState } = useController({
    control: form.control,
    name: 'company_id',
  });
  const storedValue = formState.defaultValues.company_id;
  const hasPosts = servesPosts(appRole);
  const value = field.value === ALL_COMPANIES && !hasPosts ? OWN_STAFF : field.value;
  const options = [
    hasPosts && createOption(ALL_COMPANIES),
    ...listCompanyOptions(listChoices(companyById, [storedValue])),
    createOption(OWN_STAFF, hasPosts ? 'nobody' : OWN_STAFF),
    storedValue === NOT_A_MEMBER && createOption(NOT_A_MEMBER),
  ].filter(Boolean);

  return (
    <>
      <SectionHeader title={project.name} />
      <SelectField
        label={t(hasPosts ? 'users.editor.serves' : 'users.fields.company')}
        options={options}
        value={value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        hint={options.find((option) => option.value === value)?.description}
      />
      {hasPosts && value !== NOT_A_MEMBER && <PostChoices form={form} />}
    </>
  );
}

function PostChoices({ form }) {
  const { field, formState } = useController({ control: form.control, name: 'post_ids' });
  const posts = listChoices(useProject().postById, formState.defaultValues.post_ids);
  const postIds = field.value;
  if (posts.length === 0) return null;

  function togglePost(postId) {
    const otherIds = postIds.filter((id) => id !== postId);
    field.onChange(postIds.includes(postId) ? otherIds : [...otherIds, postId]);
  }

  return (
    <>
      <SectionHeader
        title={t('users.editor.posts')}
        detail={t('users.editor.postCount', { count: postIds.length })}
      />
      <Card divided>
        {posts.map(({ id, name }) => (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={postIds.includes(id)}
            aria-label={name}
            leading={<CheckMark isChecked={postIds.includes(id)} />}
            title={name}
            trailing={null}
            onPress={() => togglePost(id)}
          />
        ))}
      </Card>
    </>
  );
}
