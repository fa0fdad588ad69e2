import { Column, Row } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { useProject } from '../../../hooks/useProject';
import { joinDetails } from '../../../utils/joinDetails';
import { formatDay, formatTimeRange } from '../../../utils/projectTime';
import { getPostName, getRoleName } from '../../planning/shiftText';

/** A shift's role, post and time, with `children` at the end. */
export function ShiftHeading({ shift, style, children }) {
  const projectValue = useProject();
  return (
    <Row style={style}>
      <Swatch color={projectValue.jobRoleById.get(shift.job_role_id)?.color} />
      <Column gap="none" grow>
        <Text role="heading" aria-level={2} variant="denseTitle">
          {joinDetails(getRoleName(shift, projectValue), getPostName(shift, projectValue))}
        </Text>
        <Text variant="small" color="onSurfaceVariant" tabular>
          {joinDetails(
            formatDay(shift.day, 'compact'),
            formatTimeRange(shift.starts_at, shift.ends_at, projectValue.timeZone),
          )}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
