import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateTimeFields';
import { EmptyState } from '../../components/EmptyState';
import { FieldRow } from '../../components/FieldRow';
import { Notice } from '../../components/Notice';
import { PrintButton } from '../../components/PrintButton';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { useNow } from '../../hooks/useNow';
import { usePreference } from '../../hooks/usePreference';
import { useProject } from '../../hooks/useProject';
import { useServices } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { CompanyChecklist } from './CompanyChecklist';
import { ApprovedOnlySwitch, FileFormatChoice } from './ExportOptions';
import { ExportSummary } from './ExportSummary';
import { listExportWarnings } from './listExportWarnings';
import { loadHoursDocument } from './loadHoursDocument';
import { RecentExports } from './RecentExports';
import { useExportSelection } from './useExportSelection';

const DEFAULT_FILE_FORMAT = { format: 'csv', delimiter: 'comma' };
// Below this width, at normal text size, the full texts do not fit the button and the date fields.
const FULL_TEXT_MIN_WIDTH = 350;

/** `route.params.day` is the last day to export at first. */
export function ExportScreen({ route }) {
  const { project } = useProject();
  const { width, fontScale } = useWindowDimensions();
  const { files } = useServices();
  const { askConfirmation, showSnackbar } = useFeedback();
  const [fileFormat, setFileFormat] = usePreference('exportFileFormat', DEFAULT_FILE_FORMAT);
  const now = useNow();
  const selection = useExportSelection(route.params?.day);
  const { preview, totals, query } = selection;
  const warnings = listExportWarnings(totals, preview.data?.unsynced_kiosks ?? [], now);
  const isDisabled = totals.row_count === 0 || preview.isPreviousData;
  const isNarrow = width / fontScale < FULL_TEXT_MIN_WIDTH;
  const dayStyle = width < FULL_TEXT_MIN_WIDTH ? 'dayMonth' : 'compact';

  const confirmWarnings = (currentWarnings) =>
    askConfirmation({
      title: t('payroll.confirmTitle'),
      message: currentWarnings.map(({ title }) => `${title}.`).join(' '),
      confirmLabel: t('payroll.confirm'),
    });

  async function exportHours(api) {
    const current = await selection.loadCurrentPreview(api);
    const currentWarnings = listExportWarnings(current.totals, current.unsynced_kiosks, now);
    if (currentWarnings.length > 0 && !(await confirmWarnings(currentWarnings))) return;
    await files.shareFile(await api.download('/export', { query: { ...query, ...fileFormat } }));
    showSnackbar(t('payroll.exported', { count: current.totals.row_count }));
  }

  const download = useMutation(exportHours, { showsErrorSnackbar: false });

  const footer = (
    <>
      <PrintButton
        loadDocument={(api) => loadHoursDocument(api, project, query)}
        isDisabled={isDisabled}
      />
      <Button
        icon="tray-arrow-up"
        label={t(isNarrow ? 'payroll.exportShort' : 'payroll.export')}
        aria-label={t('payroll.export')}
        onPress={download.mutate}
        isLoading={download.isPending}
        isDisabled={isDisabled}
        grow
      />
    </>
  );

  return (
    <Screen
      background="surface"
      header={<ScreenHeader title={t('payroll.title')} />}
      footer={preview.data && footer}
      errorMessage={download.errorMessage}
    >
      <QueryState query={preview}>
        {(data) => (
          <ScrollContent onRefresh={preview.refetch}>
            <FieldRow>
              <DateField
                label={t('payroll.from')}
                value={selection.from}
                onChange={selection.setFrom}
                dayStyle={dayStyle}
                grow
              />
              <DateField
                label={t('payroll.to')}
                value={selection.to}
                onChange={selection.setTo}
                dayStyle={dayStyle}
                grow
              />
            </FieldRow>
            {data.companies.length === 0 ? (
              <EmptyState
                icon="clock-remove-outline"
                title={t('payroll.noHours')}
                message={t('payroll.noHoursHint')}
              />
            ) : (
              <ExportChoices {...{ selection, fileFormat, setFileFormat }} />
            )}
            {warnings.map((warning) => (
              <Notice key={warning.icon} tone="warning" {...warning} />
            ))}
            <RecentExports records={data.recent_exports} />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

function ExportChoices({ selection, fileFormat, setFileFormat }) {
  const { preview, totals, selectedKeys } = selection;
  const noRowsKey = selectedKeys.length === 0 ? 'payroll.chooseCompany' : 'payroll.nothingApproved';
  return (
    <>
      <CompanyChecklist
        companies={preview.data.companies}
        selectedKeys={selectedKeys}
        onChange={selection.setSelectedKeys}
      />
      <FileFormatChoice value={fileFormat} onChange={setFileFormat} />
      <ApprovedOnlySwitch
        value={selection.isApprovedOnly}
        totals={totals}
        onChange={selection.setIsApprovedOnly}
      />
      {totals.row_count === 0 && !preview.isPreviousData ? (
        <Notice message={t(noRowsKey)} />
      ) : (
        <ExportSummary
          totals={totals}
          fileStem={preview.data.file_stem}
          format={fileFormat.format}
          isLoading={preview.isPreviousData}
        />
      )}
    </>
  );
}
