import { useNavigation } from '@react-navigation/native';
import { Anchor } from '../../../components/Anchor';
import { Button } from '../../../components/Button';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';

export function AddRoleButton(buttonProps) {
  const navigation = useNavigation();
  if (!usePermission('schedule.edit')) return null;
  return (
    <Anchor name="addRole">
      <Button
        icon="plus"
        label={t('planning.addRole')}
        onPress={() => navigation.navigate('RoleEditor')}
        {...buttonProps}
      />
    </Anchor>
  );
}

/** The new shift starts with the day and role of the board's `filters`. */
export function AddShiftButton({ filters }) {
  const navigation = useNavigation();
  if (!usePermission('schedule.edit')) return null;
  const params = { day: filters.day, jobRoleId: filters.role ?? undefined };
  return (
    <Anchor name="addShift">
      <Button
        icon="plus"
        size="compact"
        label={t('planning.addShift')}
        onPress={() => navigation.navigate('ShiftEditor', params)}
      />
    </Anchor>
  );
}
