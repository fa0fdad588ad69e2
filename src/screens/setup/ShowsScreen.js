import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { formatDay, formatTime, formatZoneName } from '../../utils/projectTime';
import { recordKinds } from './recordKinds';
import { AddRecordButton, RecordList } from './RecordList';

export function ShowsScreen() {
  const { shows, timeZone } = useProject();
  const sections = [...new Set(shows.map((show) => show.day))].map((day) => ({
    title: formatDay(day, 'long'),
    items: shows.filter((show) => show.day === day),
  }));
  const describeShow = (show) => ({
    leading: (
      <Text variant="denseTitle" color="primaryText" tabular>
        {formatTime(show.starts_at, timeZone)}
      </Text>
    ),
  });

  return (
    <Screen
      header={<ScreenHeader title={t('setup.show.list')} subtitle={formatZoneName(timeZone)} />}
      footer={<AddRecordButton kind={recordKinds.show} />}
    >
      <RecordList kind={recordKinds.show} sections={sections} describeRecord={describeShow} />
    </Screen>
  );
}
