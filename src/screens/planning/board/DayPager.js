import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { t } from '../../../i18n';

/** The buttons of a useDayWindow result, or `children` when every day fits. */
export function DayPager({ dayWindow, children = null }) {
  if (!dayWindow.hasEarlier && !dayWindow.hasLater) return children;
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-left"
        label={t('planning.board.earlierDays')}
        color="primaryText"
        isDisabled={!dayWindow.hasEarlier}
        onPress={dayWindow.showEarlier}
      />
      <IconButton
        icon="chevron-right"
        label={t('planning.board.laterDays')}
        color="primaryText"
        isDisabled={!dayWindow.hasLater}
        onPress={dayWindow.showLater}
      />
    </Row>
  );
}
