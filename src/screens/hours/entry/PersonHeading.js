import { Avatar } from '../../../components/Avatar';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useProject } from '../../../hooks/useProject';
import { joinDetails } from '../../../utils/joinDetails';
import { formatDay } from '../../../utils/projectTime';
import { formatWorkplace, getPersonName } from '../formatting';

/** The person, day and workplace of an entry, assignment or clock event. */
export function PersonHeading({ record }) {
  const project = useProject();
  const isLargeText = useIsLargeText();
  const name = getPersonName(record);
  const unbrokenDay = record.day && formatDay(record.day).replaceAll(' ', '\u00a0');
  return (
    <Row gap="md">
      {!isLargeText && <Avatar name={name} size={40} />}
      <Column gap="none" grow>
        <Text variant="denseTitle">{isLargeText ? name : joinDetails(name, unbrokenDay)}</Text>
        {isLargeText && unbrokenDay ? <Text variant="small">{unbrokenDay}</Text> : null}
        <Text variant="small" color="onSurfaceVariant">
          {formatWorkplace(record, project)}
        </Text>
      </Column>
    </Row>
  );
}
