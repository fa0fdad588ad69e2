import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDuration } from '../../utils/duration';
import { getCompanyName } from '../planning/shiftText';
import { ReasonLine } from './ReasonLine';

const AVATAR_SIZE = 36;

function describeReason({ kind, current_post: post, rested_minutes: restedMinutes }, postById) {
  if (kind === 'free') {
    return restedMinutes === undefined
      ? t('openShifts.shortage.noRecentShift')
      : t('openShifts.shortage.rested', { duration: formatDuration(restedMinutes) });
  }
  if (!post) return t('openShifts.shortage.noPost');
  return t(post.required > 0 ? 'openShifts.shortage.surplus' : 'openShifts.shortage.noDemand', {
    post: postById.get(post.post_id)?.name,
    present: post.present_count,
    required: post.required,
  });
}

export function ShortageCandidateRow({ candidate, shiftId, postName }) {
  const projectValue = useProject();
  const { showSnackbar } = useFeedback();
  const { display_name: name, kind, replaces } = candidate;
  const fix = useMutation(
    (api) =>
      api.post('/shifts/{id}/shortage-fix', {
        path: { id: shiftId },
        body: { user_id: candidate.user_id, kind, replaced_assignment_id: replaces?.assignment_id },
      }),
    { onSuccess: () => showSnackbar(t('openShifts.shortage.fixed', { name, post: postName })) },
  );

  return (
    <>
      <ListRow
        leading={
          <Avatar name={name} size={AVATAR_SIZE} tone={kind === 'spare' ? 'success' : 'neutral'} />
        }
        title={name}
        subtitle={getCompanyName(candidate.company_id, projectValue)}
        trailing={
          <Button
            mode="tonal"
            size="compact"
            label={t(`openShifts.shortage.actions.${kind}`)}
            aria-label={t(`openShifts.shortage.actionLabels.${kind}`, { name })}
            isLoading={fix.isPending}
            onPress={fix.mutate}
          />
        }
      />
      <Column gap="xs" style={styles.reasons}>
        <ReasonLine tone="success" text={describeReason(candidate, projectValue.postById)} />
        {replaces && (
          <ReasonLine
            tone="warning"
            text={t(`openShifts.shortage.replaces.${replaces.status}`, {
              name: replaces.display_name,
            })}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  reasons: {
    marginTop: -spacing.xs,
    paddingLeft: spacing.row + AVATAR_SIZE + spacing.md,
    paddingRight: spacing.row,
    paddingBottom: spacing.md,
  },
});
