import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { usePrint } from '../../../hooks/usePrint';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/projectTime';
import { loadShiftListDocument } from './shiftListDocument';

/** The bulk changes and print jobs that the viewer may start for the selected day. */
export function BoardMenu({ board }) {
  const navigation = useNavigation();
  const projectValue = useProject();
  const canEdit = usePermission('schedule.edit');
  const canStaff = usePermission('schedule.staff');
  const canFinalize = usePermission('schedule.finalize');
  const [isOpen, setIsOpen] = useState(false);
  const { day } = board.filters;
  const dayPrint = usePrint((api) => loadShiftListDocument(api, projectValue, board, day));
  const allDaysPrint = usePrint((api) => loadShiftListDocument(api, projectValue, board));

  const createAction = (icon, label, run) => ({ value: icon, icon, label, run });
  const openRoute = (route, params) => () => navigation.navigate(route, params);
  const actions = [
    canStaff && createAction('auto-fix', t('proposals.autoStaff.title'), openRoute('AutoStaff')),
    canEdit &&
      createAction(
        'content-copy',
        t('planning.copyDay.title'),
        openRoute('CopyDay', { from: day }),
      ),
    canFinalize &&
      createAction('check-all', t('planning.finalizeDay.title'), openRoute('FinalizeDay', { day })),
    canEdit &&
      createAction('clock-edit-outline', t('planning.moveShow.title'), openRoute('MoveShow')),
    createAction('printer-outline', t('planning.print.day'), dayPrint.print),
    createAction('calendar-multiple', t('planning.print.allDays'), allDaysPrint.print),
    dayPrint.sharePdf &&
      createAction('file-pdf-box', t('planning.print.shareDay'), dayPrint.sharePdf),
    canEdit && createAction('shape-outline', t('setup.rolesAndPosts'), openRoute('RolesAndPosts')),
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('planning.board.actions')}
        isDisabled={dayPrint.isPending || allDaysPrint.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={formatDay(day, 'long')}
          options={actions}
          onChange={(value) => actions.find((action) => action.value === value).run()}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
