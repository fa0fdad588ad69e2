import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, spacing, tones } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { countDaysBetween, getProjectDay } from '../../utils/projectTime';
import { formatProjectDates } from './formatProjectDates';
import { getSectionName } from './projectSections';

const TONE_BY_SECTION = {
  running: 'success',
  upcoming: 'primary',
  past: 'neutral',
  practice: 'primary',
};

function describeTiming(project, section, now) {
  const dayIndex = countDaysBetween(project.start_date, getProjectDay(now, project));
  if (section === 'upcoming') return t('projects.startsIn', { count: -dayIndex });
  if (section !== 'running') return null;
  const dayCount = countDaysBetween(project.start_date, project.end_date) + 1;
  return t('projects.dayOf', { number: dayIndex + 1, total: dayCount });
}

export function ProjectRow({ project, now, isOpen, onPress }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const section = getSectionName(project, now);
  const tone = TONE_BY_SECTION[section];
  const timing = describeTiming(project, section, now);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isLargeText && (
        <View style={[styles.tile, { backgroundColor: colors[tones[tone].fill] }]}>
          <Icon name={project.is_practice ? 'school' : 'tent'} size={26} color={tones[tone].text} />
        </View>
      )}
      <Column gap="none" grow>
        <Text variant="title" numberOfLines={isLargeText ? 4 : 2}>
          {project.name}
        </Text>
        <Text variant="small" color="onSurfaceVariant" tabular>
          {formatProjectDates(project)}
        </Text>
        <Text variant="small" color="onSurfaceVariant">
          {project.time_zone}
        </Text>
        {(timing || isOpen) && (
          <Row wrap style={styles.badges}>
            {timing && <Badge tone={tone} label={timing} />}
            {isOpen && <Badge tone="primary" icon="check" label={t('projects.isOpen')} isPlain />}
          </Row>
        )}
      </Column>
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.row },
  badges: { paddingTop: 6 },
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
