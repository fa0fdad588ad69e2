import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';

const LABELLED_EXPORT_WIDTH = 380;

export function HoursHeader({ day, isWide, isSearching, onToggleSearch }) {
  const navigation = useNavigation();
  const { project } = useProject();
  const { width, fontScale } = useWindowDimensions();
  const canCorrect = usePermission('hours.correct');
  const canExport = usePermission('hours.export');
  const canViewAudit = usePermission('audit.view');
  const isNarrow = width / fontScale < LABELLED_EXPORT_WIDTH;
  // The practice badge takes the room of the label, or on a narrow phone of the whole button.
  const hasExportLabel = isWide || (!isNarrow && !project.is_practice);
  const hasExportButton = canExport && !(isNarrow && project.is_practice);
  const dayParams = day ? { day } : {};

  const renderAction = ({ hasLabel, mode, ...props }) =>
    hasLabel ? <Button size="compact" mode={mode} {...props} /> : <IconButton {...props} />;

  return (
    <ScreenHeader title={t('hours.title')}>
      {!isWide && (
        <IconButton
          icon={isSearching ? 'magnify-close' : 'magnify'}
          label={t(isSearching ? 'hours.closeSearch' : 'common.search')}
          onPress={onToggleSearch}
        />
      )}
      {isWide && canViewAudit && (
        <Button
          size="compact"
          mode="text"
          icon="history"
          label={t('hours.auditLog')}
          onPress={() => navigation.navigate('AuditLog')}
        />
      )}
      {canCorrect &&
        renderAction({
          hasLabel: isWide,
          mode: 'text',
          icon: 'plus',
          label: t('hours.addEntry'),
          onPress: () => navigation.navigate('AddTimeEntry', dayParams),
        })}
      {hasExportButton &&
        renderAction({
          hasLabel: hasExportLabel,
          mode: 'tonal',
          icon: 'tray-arrow-up',
          label: t('hours.export'),
          onPress: () => navigation.navigate('Export', dayParams),
        })}
    </ScreenHeader>
  );
}
