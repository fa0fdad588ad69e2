import { Chip } from '../src/components/Chip';
import { Column, Row } from '../src/components/Layout';
import { Text } from '../src/components/Text';
import { t } from '../src/i18n';
import accounts from './accounts.json';

/** Signs in to the demo festival in one tap. */
export function TestLogins({ onSignIn }) {
  return (
    <Column>
      <Text variant="small" color="onSurfaceVariant">
        Test logins
      </Text>
      <Row wrap>
        {accounts.map(({ app_role: appRole, email, password }) => (
          <Chip
            key={email}
            label={t(`common.appRoles.${appRole}`)}
            onPress={() => onSignIn({ email, password })}
          />
        ))}
      </Row>
    </Column>
  );
}
