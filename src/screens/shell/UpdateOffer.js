import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../hooks/useRuntime';
import { t } from '../../i18n';

/** A bar below the app that offers a downloaded update. It never reloads unasked. */
export function UpdateOffer() {
  const { appShell } = useServices();
  const colors = useColors();
  const [offer, setOffer] = useState(null);

  useEffect(() => {
    appShell.watchForUpdate((installUpdate) => setOffer({ installUpdate }));
  }, [appShell]);

  if (!offer) return null;
  return (
    <Row
      wrap
      role="status"
      justify="flex-end"
      style={[styles.bar, { backgroundColor: colors.primaryContainer }]}
    >
      <Row style={styles.message}>
        <Icon name="update" color="onPrimaryContainer" />
        <Text color="onPrimaryContainer">{t('shell.updateReady')}</Text>
      </Row>
      <Row>
        <Button
          size="compact"
          mode="text"
          label={t('shell.later')}
          onPress={() => setOffer(null)}
        />
        <Button size="compact" label={t('shell.update')} onPress={offer.installUpdate} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  message: { flexGrow: 1, flexShrink: 1 },
});
