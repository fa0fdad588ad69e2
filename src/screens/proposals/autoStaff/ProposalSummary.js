import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

export function ProposalSummary({ proposal }) {
  const { assignment_count: count, skipped_count: skippedCount } = proposal;
  if (proposal.applied_at) {
    return (
      <Notice
        tone={skippedCount > 0 ? 'warning' : 'success'}
        title={t('proposals.preview.applied', { count })}
        message={skippedCount > 0 && t('proposals.preview.skippedNotice', { count: skippedCount })}
      />
    );
  }
  return (
    <Card padded>
      <Row align="flex-start">
        <Total count={count} textKey="filledTotal" color="primaryText" />
        <Total count={proposal.person_count} textKey="peopleTotal" />
        <Total
          count={proposal.empty_count}
          textKey="emptyTotal"
          color={proposal.empty_count > 0 ? 'error' : 'success'}
        />
      </Row>
    </Card>
  );
}

function Total({ count, textKey, color }) {
  return (
    <Column gap="none" accessible grow>
      <Text variant="headline" color={color} tabular>
        {count}
      </Text>
      <Text variant="small" color="onSurfaceVariant">
        {t(`proposals.preview.${textKey}`, { count })}
      </Text>
    </Column>
  );
}
