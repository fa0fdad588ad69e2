import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { PrintButton } from '../../components/PrintButton';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMutation } from '../../hooks/useMutation';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { createBadgeDocument } from './badgeDocument';
import { useConfirmedAction } from './useConfirmedAction';
import { useRealProject } from './useRealProject';

export function UserBadgeCard({ user }) {
  const isLargeText = useIsLargeText();
  const generateCode = (api) =>
    api.patch('/users/{id}', { path: { id: user.id }, body: { generate_badge_code: true } });
  const generate = useMutation(generateCode);
  const replace = useConfirmedAction('replaceBadge', {
    values: { code: user.badge_code },
    send: generateCode,
  });
  const organizationName = useUser().organization_name;
  const projectId = useRealProject()?.projectId;
  const membership = user.memberships.find((item) => item.project_id === projectId);
  const loadDocument = () =>
    createBadgeDocument(membership?.project_name ?? organizationName, [
      { ...user, company_name: membership?.company_name },
    ]);

  return (
    <>
      <SectionHeader title={t('users.detail.badge')} />
      <Card padded>
        {user.badge_code ? (
          <Row gap="lg" wrap={isLargeText}>
            <View role="img" aria-label={t('users.detail.qrCode')}>
              <QRCode value={user.badge_code} size={88} quietZone={10} />
            </View>
            <Column grow={!isLargeText} style={styles.details}>
              <Text variant="headline" tabular selectable>
                {user.badge_code}
              </Text>
              <Row wrap>
                <PrintButton size="compact" loadDocument={loadDocument} />
                <Button
                  mode="text"
                  size="compact"
                  label={t('users.actions.replaceBadge.label')}
                  isLoading={replace.isPending}
                  onPress={replace.run}
                />
              </Row>
            </Column>
          </Row>
        ) : (
          <>
            <Text color="onSurfaceVariant">{t('users.detail.noBadge')}</Text>
            <Button
              mode="tonal"
              icon="qrcode-plus"
              label={t('users.detail.generateBadge')}
              isLoading={generate.isPending}
              onPress={generate.mutate}
            />
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ details: { maxWidth: '100%' } });
