import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { tones } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../i18n';
import { getStepKey } from './usePracticeTour';

/** The tour's steps and their states. `onRetry(step)` takes a skipped one up again. */
export function StepList({ steps, clockMethod, onRetry }) {
  return (
    <Card divided>
      {steps.map((step, index) => {
        const title = t(`practice.steps.${getStepKey(step, clockMethod)}.title`);
        return (
          <ListRow
            key={step.name}
            leading={<StepNumber number={index + 1} isDone={step.state === 'done'} />}
            title={title}
            subtitle={step.state === 'skipped' && t('practice.skipped')}
            trailing={<StepAction state={step.state} title={title} onRetry={() => onRetry(step)} />}
          />
        );
      })}
    </Card>
  );
}

function StepNumber({ number, isDone }) {
  const { fill, text } = isDone ? tones.success : tones.primary;
  return (
    <View aria-hidden style={[styles.number, { backgroundColor: useColors()[fill] }]}>
      {isDone ? (
        <Icon name="check" size={18} color={text} />
      ) : (
        <Text weight="semibold" color={text} allowFontScaling={false} tabular>
          {number}
        </Text>
      )}
    </View>
  );
}

function StepAction({ state, title, onRetry }) {
  if (state === 'done') return <Badge tone="success" label={t('common.done')} isPlain />;
  if (state === 'pending') return null;
  return (
    <Button
      mode="text"
      size="compact"
      label={t('practice.retry')}
      aria-label={t('practice.retryStep', { title })}
      onPress={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  number: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
});
