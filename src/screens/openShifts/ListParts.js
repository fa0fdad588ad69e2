import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { TimeRange } from '../../components/TimeRange';
import { spacing, tones } from '../../constants/theme';
import { useProject } from '../../hooks/useProject';
import { RowSummary } from '../myShifts/RowParts';
import { useDescribeWork } from '../myShifts/useDescribeWork';

const REASON_ICONS = { success: 'check-circle', warning: 'alert', neutral: 'information-outline' };

/** Returns list rows: a header for each of `sectionNames` that has items, followed by them. */
export function createSectionRows(items, sectionNames, getSectionName) {
  return sectionNames.flatMap((name) => {
    const sectionItems = items.filter((item) => getSectionName(item) === name);
    const rows = sectionItems.map((item, index) => ({
      type: 'item',
      id: item.id ?? item.user_id,
      item,
      isFirst: index === 0,
      isLast: index === sectionItems.length - 1,
    }));
    return rows.length > 0 ? [{ type: 'header', id: name }, ...rows] : [];
  });
}

export function ListSectionHeader({ title }) {
  return <SectionHeader title={title} style={styles.section} />;
}

/** The date, times, role and post of a ListedShift, with `children` at the end. */
export function ShiftSummary({ shift, children }) {
  const { timeZone } = useProject();
  const describeWork = useDescribeWork();
  return (
    <RowSummary
      day={shift.day}
      title={<TimeRange start={shift.starts_at} end={shift.ends_at} timeZone={timeZone} />}
      subtitle={describeWork(shift)}
    >
      {children}
    </RowSummary>
  );
}

/** One reason for or against a proposal. `tone` is a key of REASON_ICONS. */
export function ReasonLine({ tone, text }) {
  const color = tones[tone].text;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={REASON_ICONS[tone]} size={15} color={color} style={styles.icon} />
      <Text variant="small" color={color} style={styles.reason}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  icon: { marginTop: 1 },
  reason: { flex: 1 },
});
