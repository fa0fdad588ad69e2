import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import { useProject } from '../../hooks/useProject';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';

const MAX_CODE_SIZE = 280;
const CODE_WIDTH_FRACTION = 0.7;
const QUIET_ZONE = 40;

export function BadgeScreen() {
  const { badge_code: badgeCode } = useUser();
  return (
    <Screen header={<ScreenHeader title={t('myShifts.badge.title')} />}>
      <ScrollContent gap="lg">
        {badgeCode ? (
          <>
            <BadgeCard />
            <Text color="onSurfaceVariant" align="center">
              {t('myShifts.badge.hint')}
            </Text>
          </>
        ) : (
          <EmptyState
            icon="qrcode"
            title={t('myShifts.badge.emptyTitle')}
            message={t('myShifts.badge.emptyMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function BadgeCard() {
  const user = useUser();
  const { companyById, membership } = useProject();
  const size = Math.min(MAX_CODE_SIZE, useWindowDimensions().width * CODE_WIDTH_FRACTION);
  return (
    <Card style={styles.card}>
      <Column gap="none">
        <Text variant="headline" align="center">
          {user.display_name}
        </Text>
        <Text variant="input" color="onSurfaceVariant" align="center">
          {companyById.get(membership.company_id)?.name ?? user.organization_name}
        </Text>
      </Column>
      {/* Black on white in both themes: many scanners cannot read an inverted code. */}
      <View
        accessible
        role="img"
        aria-label={t('myShifts.badge.codeLabel', { code: user.badge_code })}
        style={styles.code}
      >
        <QRCode value={user.badge_code} size={size} quietZone={QUIET_ZONE} />
      </View>
      <Text variant="figure" tabular align="center">
        {user.badge_code}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  code: { borderRadius: radii.card, overflow: 'hidden' },
});
