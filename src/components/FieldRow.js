import { Children } from 'react';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Column, Row } from './Layout';

/** Fields with `grow` side by side, or one below the other in large text. */
export function FieldRow({ children }) {
  if (!useIsLargeText()) {
    return (
      <Row gap="md" align="flex-start">
        {children}
      </Row>
    );
  }
  return <Column gap="md">{Children.map(children, (child) => child && <Row>{child}</Row>)}</Column>;
}
