import { Avatar } from '../../components/Avatar';
import { Screen } from '../../components/Screen';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { recordKinds } from './recordKinds';
import { AddRecordButton, RecordList, splitArchived } from './RecordList';

function describeCompany({ name, is_archived: isArchived }) {
  return { leading: <Avatar name={name} tone={isArchived ? 'neutral' : 'primary'} /> };
}

export function CompaniesScreen() {
  const { project, companyById } = useProject();
  return (
    <Screen
      header={<ScreenHeader title={t('setup.company.list')} subtitle={project.name} />}
      footer={<AddRecordButton kind={recordKinds.company} />}
    >
      <RecordList
        kind={recordKinds.company}
        sections={splitArchived(companyById)}
        describeRecord={describeCompany}
      />
    </Screen>
  );
}
