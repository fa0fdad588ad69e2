import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { ScrollContent } from '../../../components/Screen';
import { SelectField } from '../../../components/SelectField';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { t } from '../../../i18n';
import { clamp } from './mapCamera';
import { MapImageButton } from './MapImageButton';
import { isPositioned } from './usePostPositions';

const NUDGE_DISTANCE = 0.02;
const NUDGE_DIRECTIONS = { left: [-1, 0], up: [0, -1], down: [0, 1], right: [1, 0] };

/** The controls for positioning a post without dragging, and for the map's image. */
export function PositionPanel({ posts, selectedPost, onSelect, onMove, onNudge }) {
  const isLargeText = useIsLargeText();
  const options = posts.map((post) => ({
    value: post.id,
    label: post.name,
    description: isPositioned(post) ? undefined : t('onSite.map.notOnMap'),
  }));

  return (
    <ScrollContent style={styles.content}>
      <SelectField
        label={t('onSite.map.post')}
        value={selectedPost?.id}
        options={options}
        emptyLabel={t('onSite.map.choosePost')}
        onChange={(postId) => onSelect(postId ?? undefined)}
      />
      {selectedPost && <PositionButtons post={selectedPost} onMove={onMove} onNudge={onNudge} />}
      <Row style={isLargeText && styles.stacked}>
        <Text variant="small" color="onSurfaceVariant" style={!isLargeText && styles.hint}>
          {t(selectedPost ? 'onSite.map.editSelectedHint' : 'onSite.map.editHint', {
            name: selectedPost?.name,
          })}
        </Text>
        <MapImageButton />
      </Row>
    </ScrollContent>
  );
}

function PositionButtons({ post, onMove, onNudge }) {
  if (!isPositioned(post)) {
    return (
      <Button
        mode="tonal"
        size="compact"
        icon="map-marker-plus-outline"
        label={t('onSite.map.putInCentre')}
        onPress={() => onMove(post.id, { map_x: 0.5, map_y: 0.5 })}
      />
    );
  }

  const nudgePost = ([stepX, stepY]) =>
    onNudge(post.id, {
      map_x: clamp(post.map_x + stepX * NUDGE_DISTANCE, 0, 1),
      map_y: clamp(post.map_y + stepY * NUDGE_DISTANCE, 0, 1),
    });

  return (
    <Row justify="space-between">
      <Row>
        {Object.entries(NUDGE_DIRECTIONS).map(([direction, step]) => (
          <IconButton
            key={direction}
            icon={`arrow-${direction}`}
            label={t(`onSite.map.nudge.${direction}`)}
            isTonal
            onPress={() => nudgePost(step)}
          />
        ))}
      </Row>
      <IconButton
        icon="map-marker-off-outline"
        label={t('onSite.map.takeOff')}
        color="error"
        onPress={() => onMove(post.id, { map_x: null, map_y: null })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  hint: { flex: 1 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
});
