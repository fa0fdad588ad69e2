import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { StaleDataNotice } from '../../../components/QueryState';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii, spacing, tones } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useFetchTime } from '../../../hooks/useFetchTime';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatRecentTime } from '../../../utils/formatRecentTime';
import { joinDetails } from '../../../utils/joinDetails';
import { formatPresence } from '../presenceText';
import { sumField } from '../sumField';
import { MAP_SHADOW } from './PinFaces';
import { PostList } from './PostList';
import { isPositioned } from './usePostPositions';

/** The buttons that float over the top of the map: the site's total, and the roll call. */
export function MapToolbar({ query, posts, onSelect }) {
  const navigation = useNavigation();
  const [isListOpen, setIsListOpen] = useState(false);
  const total = formatPresence({
    present_count: sumField(posts, 'present_count'),
    required: sumField(posts, 'required'),
  });
  const unpositionedCount = posts.filter((post) => !isPositioned(post)).length;
  const openList = () => setIsListOpen(true);

  function selectPost(postId) {
    setIsListOpen(false);
    onSelect(postId);
  }

  return (
    <View pointerEvents="box-none" style={styles.toolbar}>
      <TotalButton query={query} total={total} onPress={openList} />
      <FloatingButton
        icon="exit-run"
        label={t('onSite.rollCall.title')}
        onPress={() => navigation.navigate('RollCall')}
      />
      {unpositionedCount > 0 && (
        <FloatingButton
          icon="map-marker-question-outline"
          label={t('onSite.map.unpositioned', { count: unpositionedCount })}
          onPress={openList}
        />
      )}
      {isListOpen && (
        <Sheet
          title={t('onSite.map.posts')}
          subtitle={total}
          onClose={() => setIsListOpen(false)}
          isTall
          hasOwnScroll
        >
          <StaleDataNotice query={query} />
          <PostList posts={posts} onSelect={selectPost} />
        </Sheet>
      )}
    </View>
  );
}

/** It gives the time of stale data, because a notice would cover pins or resize the map. */
function TotalButton({ query, total, onPress }) {
  const { timeZone } = useProject();
  const now = useNow();
  const isStale = !useIsOnline() || Boolean(query.error);
  const fetchedAt = useFetchTime(query, { isEnabled: isStale });
  const caption =
    fetchedAt && t('onSite.map.asOf', { time: formatRecentTime(fetchedAt, now, timeZone) });

  return (
    <FloatingButton
      icon={isStale ? 'cloud-off-outline' : 'account-group'}
      tone={isStale ? tones.warning : undefined}
      label={total}
      caption={caption}
      aria-label={t('common.labelledValue', {
        label: t('onSite.map.listPosts'),
        value: joinDetails(total, caption),
      })}
      trailingIcon="menu-down"
      onPress={onPress}
      style={styles.total}
    />
  );
}

function FloatingButton({ icon, label, caption, trailingIcon, tone, style, ...props }) {
  const colors = useColors();
  const textProps = {
    color: tone?.text,
    tabular: true,
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.4,
  };
  return (
    <Touchable
      {...props}
      hitSlop={6}
      style={[
        styles.button,
        { backgroundColor: colors[tone?.fill ?? 'surface'], borderColor: colors.outlineVariant },
        style,
      ]}
    >
      <Icon name={icon} size={18} color={tone?.text} />
      <View>
        <Text {...textProps} variant="small" weight="semibold">
          {label}
        </Text>
        {caption && (
          <Text {...textProps} variant="grid">
            {caption}
          </Text>
        )}
      </View>
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} color={tone?.text} style={styles.trailingIcon} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radii.input,
    boxShadow: MAP_SHADOW,
  },
  total: { marginRight: 'auto' },
  trailingIcon: { marginHorizontal: -4 },
});
