import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { tones } from '../../../constants/theme';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatTimeRange } from '../../../utils/projectTime';
import { listFlags } from '../flags';
import { formatInstant } from '../formatting';
import { PersonHeading } from './PersonHeading';
import { createPlannedBar, TimeBars } from './TimeBars';

const isSameInstant = (first, second) => Object.is(Date.parse(first), Date.parse(second));

function listBars({ entry, clocked }, editedBar) {
  const isCorrected =
    !clocked ||
    !isSameInstant(clocked.clock_in, entry.clock_in) ||
    !isSameInstant(clocked.clock_out, entry.clock_out);
  const hasError = listFlags(entry).some(({ tone }) => tone === 'error');
  const clockedBar = clocked && {
    label: t('hours.bars.clocked'),
    start: clocked.clock_in,
    end: clocked.clock_out,
    color: hasError ? 'error' : 'onSurfaceVariant',
    textColor: hasError ? 'error' : 'onSurface',
  };
  const savedBar = isCorrected && {
    label: t(clocked ? 'hours.bars.corrected' : 'hours.bars.added'),
    start: entry.clock_in,
    end: entry.clock_out,
    color: 'primary',
    textColor: 'primaryText',
  };
  const plannedBar = createPlannedBar(entry.planned_start, entry.planned_end);
  return [plannedBar, clockedBar, editedBar ?? savedBar];
}

/** The person, the bars and the flags of an entry. `editedBar` replaces the saved correction. */
export function EntryOverview({ detail, editedBar }) {
  return (
    <>
      <PersonHeading record={detail.entry} />
      <TimeBars bars={listBars(detail, editedBar)} />
      {listFlags(detail.entry).map((flag) =>
        flag.blocksApproval ? (
          <BlockerNotice key={flag.name} flag={flag} detail={detail} />
        ) : (
          <FlagExplanation key={flag.name} flag={flag} />
        ),
      )}
    </>
  );
}

function FlagExplanation({ flag }) {
  return (
    <Row align="flex-start">
      <Icon name={flag.icon} size={18} color={tones[flag.tone].icon} />
      <Column grow>
        <Text variant="small" color="onSurfaceVariant">
          {flag.explanation}
        </Text>
      </Column>
    </Row>
  );
}

/** Names what blocks approval, and opens it. It can lie in a project that the viewer cannot see. */
function BlockerNotice({ flag, detail: { entry, history, overlapping_entries } }) {
  const navigation = useNavigation();
  const { timeZone } = useProject();
  const [otherEntry] = overlapping_entries;
  const hasVisibleEvent = history.some((item) => item.unresolved_event_id);

  let props = { message: t(`hours.flags.${flag.name}.elsewhere`) };
  if (flag.name === 'overlap' && otherEntry) {
    const times = otherEntry.clock_out
      ? formatTimeRange(otherEntry.clock_in, otherEntry.clock_out, timeZone)
      : t('hours.openSince', { time: formatInstant(otherEntry.clock_in, timeZone, entry.day) });
    props = {
      message: `${t('hours.overlapsWith', { times })} ${flag.explanation}`,
      actionLabel: t('hours.open'),
      onAction: () => navigation.push('TimeEntry', { entryId: otherEntry.id }),
    };
  } else if (flag.name === 'clock_event_inside' && hasVisibleEvent) {
    props = { message: flag.explanation };
  }
  return <Notice tone={flag.tone} icon={flag.icon} {...props} />;
}
