import { t } from '../i18n';
import { Column } from './Layout';
import { Notice } from './Notice';
import { SegmentedControl } from './SegmentedControl';

/** Asks which `time` is meant on a night when the clocks go back. `value` indexes findInstants. */
export function RepeatedTimeChoice({ time, value, onChange }) {
  const message = t('common.repeatedTime', { time });
  const options = [
    { value: 0, label: t('common.firstOccurrence', { time }) },
    { value: 1, label: t('common.secondOccurrence', { time }) },
  ];
  return (
    <Column>
      <Notice tone="warning" icon="clock-alert-outline" message={message} />
      <SegmentedControl label={message} options={options} value={value} onChange={onChange} />
    </Column>
  );
}
