import { TimeRange } from '../../components/TimeRange';
import { useProject } from '../../hooks/useProject';
import { RowSummary } from '../myShifts/RowParts';
import { useDescribeWork } from '../myShifts/useDescribeWork';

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
