import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckMark } from '../../../components/CheckMark';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Swatch } from '../../../components/Swatch';
import { useDiscardConfirmation } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useMutation } from '../../../hooks/useMutation';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';

/** Edits the roles that `person`, an item of GET /skills, can do. */
export function SkillsSheet({ person, onClose }) {
  const { projectId, jobRoleById } = useProject();
  const { showSnackbar } = useFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const storedIds = person.job_role_ids;
  const [selectedIds, setSelectedIds] = useState(storedIds);
  const jobRoles = [...jobRoleById.values()].filter(
    (jobRole) => !jobRole.is_archived || storedIds.includes(jobRole.id),
  );
  const isDirty = jobRoles.some(({ id }) => selectedIds.includes(id) !== storedIds.includes(id));

  const body = { project_id: projectId, user_id: person.user_id, job_role_ids: selectedIds };
  const { mutate, isPending, errorMessage } = useMutation((api) => api.put('/skills', { body }), {
    showsErrorSnackbar: false,
    onSuccess() {
      showSnackbar(t('proposals.skills.saved', { name: person.display_name }));
      onClose();
    },
  });

  function toggleRole(id) {
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={person.display_name}
      subtitle={t('proposals.skills.question')}
      onClose={requestClose}
      footer={<Button label={t('common.save')} isLoading={isPending} onPress={mutate} grow />}
      errorMessage={errorMessage}
    >
      <Card>
        <CheckRow
          title={t('proposals.skills.everyRole')}
          subtitle={t('proposals.skills.everyRoleHint')}
          isChecked={selectedIds.length === 0}
          onPress={() => setSelectedIds([])}
        />
      </Card>
      {jobRoles.length > 0 && (
        <Card divided>
          {jobRoles.map(({ id, name, color }) => (
            <CheckRow
              key={id}
              title={name}
              leading={<Swatch color={color} />}
              isChecked={selectedIds.includes(id)}
              onPress={() => toggleRole(id)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}

function CheckRow({ isChecked, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      trailing={<CheckMark isChecked={isChecked} />}
    />
  );
}
