import { Avatar } from './Avatar';
import { Text } from './Text';

/** The content of a table cell that names a person. */
export function PersonCell({ name }) {
  return (
    <>
      <Avatar name={name} size={28} />
      <Text weight="semibold" numberOfLines={2}>
        {name}
      </Text>
    </>
  );
}
