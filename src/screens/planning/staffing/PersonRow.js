import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useProject } from '../../../hooks/useProject';
import { joinDetails } from '../../../utils/joinDetails';
import { getCompanyName } from '../shiftText';
import { WarningLine } from '../WarningLine';
import { formatPlannedHours, listWarnings } from './workloadText';

/** A candidate or assignee with their planned hours and warnings. `children` end the row. */
export function PersonRow({ person, workload, detail, isSelected, children, ...pressableProps }) {
  const colors = useColors();
  const projectValue = useProject();
  const Container = pressableProps.onPress ? Touchable : View;
  return (
    <Container
      {...pressableProps}
      style={[
        styles.row,
        { borderColor: colors.outlineVariant },
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Row gap="md">
        <Avatar name={person.display_name} />
        <Column gap="none" grow>
          <Text variant="denseTitle" numberOfLines={2}>
            {person.display_name}
          </Text>
          <Text variant="small" color="onSurfaceVariant">
            {joinDetails(getCompanyName(person.company_id, projectValue), detail)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" tabular>
            {formatPlannedHours(workload)}
          </Text>
        </Column>
        {children}
      </Row>
      {listWarnings(workload, projectValue).map((warning) => (
        <WarningLine key={warning} message={warning} />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.screen, paddingVertical: 6, borderTopWidth: 1 },
});
