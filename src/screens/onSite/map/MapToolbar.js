import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../i18n';
import { formatPresence } from '../presenceText';
import { sumField } from '../sumField';
import { MAP_SHADOW } from './PinFaces';
import { PostList } from './PostList';
import { isPositioned } from './usePostPositions';

/** The buttons that float over the top of the map: the site's total, and the roll call. */
export function MapToolbar({ posts, onSelect }) {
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
      <FloatingButton
        icon="account-group"
        label={total}
        aria-label={t('common.labelledValue', { label: t('onSite.map.listPosts'), value: total })}
        trailingIcon="menu-down"
        onPress={openList}
      />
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
          <PostList posts={posts} onSelect={selectPost} />
        </Sheet>
      )}
    </View>
  );
}

function FloatingButton({ icon, label, trailingIcon, ...props }) {
  const colors = useColors();
  return (
    <Touchable {...props} hitSlop={6} style={[styles.button, { backgroundColor: colors.surface }]}>
      <Icon name={icon} size={18} />
      <Text variant="small" weight="semibold" tabular numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} style={styles.trailingIcon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    margin: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 10,
    borderRadius: radii.input,
    boxShadow: MAP_SHADOW,
  },
  trailingIcon: { marginHorizontal: -4 },
});
