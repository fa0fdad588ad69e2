import { Text } from '../../components/Text';

/** Shows `text` with the parts between asterisks, the names of controls, in bold. */
export function EmphasizedText({ text, variant }) {
  return (
    <Text variant={variant}>
      {text.split('*').map((part, index) => (
        <Text key={index} variant={variant} weight={index % 2 === 1 ? 'bold' : undefined}>
          {part}
        </Text>
      ))}
    </Text>
  );
}
