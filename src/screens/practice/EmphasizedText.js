import { Text } from '../../components/Text';

const NO_BREAK_SPACE = '\u00a0';

/** Shows `text` with the parts between asterisks, the names of controls, in bold and unbroken. */
export function EmphasizedText({ text, variant }) {
  return (
    <Text variant={variant}>
      {text.split('*').map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant={variant} weight="bold">
            {part.replaceAll(' ', NO_BREAK_SPACE)}
          </Text>
        ),
      )}
    </Text>
  );
}
