import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';

/** A large `count` followed by its `label`, with a `chip` at the end and `children` below. */
export function CountCard({ count, label, chip, style, children }) {
  return (
    <Card padded style={style}>
      <Row justify="space-between" wrap>
        <Text variant="input" color="onSurfaceVariant" aria-live="polite">
          <Text variant="figure" tabular>
            {count}
          </Text>
          {` ${label}`}
        </Text>
        {chip}
      </Row>
      {children}
    </Card>
  );
}
