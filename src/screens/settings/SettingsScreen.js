import Constants from 'expo-constants';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useFeedback } from '../../hooks/useFeedback';
import { usePendingRecords } from '../../hooks/usePendingRecords';
import { useDevicePreference } from '../../hooks/usePreference';
import { useRemindersEnabled } from '../../hooks/useRemindersEnabled';
import { useRuntime, useServices } from '../../hooks/useRuntime';
import { usePermission, useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { joinDetails } from '../../utils/joinDetails';

const THEME_OPTIONS = ['system', 'light', 'dark'].map((value) => ({
  value,
  label: t(`settings.themes.${value}`),
}));

export function SettingsScreen({ navigation }) {
  const user = useUser();
  const isPerson = usePermission('clock.self');
  const { notifications } = useServices();
  const [themeMode, setThemeMode] = useDevicePreference('themeMode', 'system');

  return (
    <Screen header={<ScreenHeader isAccountWide title={t('settings.title')} />}>
      <ScrollContent gap="sm">
        <Card divided>
          <ListRow
            leading={<Avatar name={user.display_name} size={48} tone="primary" />}
            title={user.display_name}
            subtitle={joinDetails(user.email, t(`common.appRoles.${user.app_role}`))}
          />
          {isPerson && (
            <ListRow
              icon="lock-outline"
              title={t('settings.password.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
        </Card>

        <SectionHeader title={t('settings.theme')} />
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_OPTIONS}
          value={themeMode}
          onChange={setThemeMode}
        />

        {isPerson && notifications.isSupported && <ReminderSection />}

        <SectionHeader title={t('settings.privacySection')} />
        <Card>
          <ListRow
            icon="shield-account-outline"
            title={t('settings.privacy.title')}
            subtitle={t('settings.privacy.subtitle')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>

        <SignOutButton />
        <Text variant="small" color="onSurfaceVariant" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function ReminderSection() {
  const [isEnabled, setEnabled] = useRemindersEnabled();
  return (
    <>
      <SectionHeader title={t('settings.reminders.section')} />
      <Card>
        <SwitchRow
          icon="bell-outline"
          title={t('settings.reminders.title')}
          subtitle={t('settings.reminders.subtitle')}
          value={isEnabled}
          onChange={setEnabled}
        />
      </Card>
    </>
  );
}

function SignOutButton() {
  const { session } = useRuntime();
  const { askConfirmation } = useFeedback();
  const count = usePendingRecords().length;

  async function confirmSignOut() {
    const variant = count > 0 ? 'unsent' : 'synced';
    const isConfirmed = await askConfirmation({
      title: t(`settings.signOut.${variant}.title`, { count }),
      message: t(`settings.signOut.${variant}.message`, { count }),
      confirmLabel: t(`settings.signOut.${variant}.confirm`),
      isDestructive: count > 0,
    });
    if (isConfirmed) await session.signOut();
  }

  return (
    <Button
      mode="outlined"
      icon="logout"
      label={t('settings.signOut.label')}
      isDestructive
      onPress={confirmSignOut}
      style={{ marginTop: spacing.lg }}
    />
  );
}
