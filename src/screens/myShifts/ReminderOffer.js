import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { usePreference } from '../../hooks/usePreference';
import { useProject } from '../../hooks/useProject';
import { useRemindersEnabled } from '../../hooks/useRemindersEnabled';
import { useServices } from '../../hooks/useRuntime';
import { t } from '../../i18n';

/** Explains reminders once, so that the system's permission prompt follows the user's own choice. */
export function ReminderOffer() {
  const { notifications } = useServices();
  const { project } = useProject();
  const [isEnabled, setEnabled] = useRemindersEnabled();
  const [isAnswered, setIsAnswered] = usePreference('hasAnsweredReminderOffer', false);
  if (!notifications.isSupported || project.is_practice || isEnabled || isAnswered) return null;

  async function acceptOffer() {
    await setEnabled(true);
    setIsAnswered(true);
  }

  return (
    <Card padded>
      <Row gap="md">
        <Icon name="bell-ring-outline" size={24} color="primaryText" />
        <Text>{t('myShifts.reminders.offer')}</Text>
      </Row>
      <Row justify="flex-end" wrap>
        <Button
          mode="text"
          size="compact"
          label={t('myShifts.reminders.decline')}
          onPress={() => setIsAnswered(true)}
        />
        <Button size="compact" label={t('myShifts.reminders.accept')} onPress={acceptOffer} />
      </Row>
    </Card>
  );
}
