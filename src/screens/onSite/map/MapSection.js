import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { QueryState } from '../../../components/QueryState';
import { spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsWide } from '../../../hooks/useIsWide';
import { useProject } from '../../../hooks/useProject';
import { useQuery } from '../../../hooks/useQuery';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { OnSiteFrame } from '../OnSiteFrame';
import { MapToolbar } from './MapToolbar';
import { MAP_SHADOW } from './PinFaces';
import { PositionPanel } from './PositionPanel';
import { PostList } from './PostList';
import { PostPanel } from './PostPanel';
import { SiteMap } from './SiteMap';
import { isPositioned, usePostPositions } from './usePostPositions';
import { useUndoableMove } from './useUndoableMove';

const NO_PRESENCE = { required: 0, present_count: 0, users: [] };

export function MapSection({ navigation, postId, openSection }) {
  const { projectId } = useProject();
  const canEdit = usePermission('schedule.edit');
  const [isEditing, setIsEditing] = useState(false);
  const query = useQuery(
    '/posts/presence',
    { query: { project_id: projectId } },
    { topics: ['presence', 'schedule'] },
  );

  const action = isEditing ? (
    <Button size="compact" label={t('common.done')} onPress={() => setIsEditing(false)} />
  ) : (
    <IconButton
      icon="map-marker-plus-outline"
      label={t('onSite.map.edit')}
      onPress={() => setIsEditing(true)}
    />
  );

  return (
    <OnSiteFrame section="map" openSection={openSection} action={canEdit && action}>
      {query.data ? (
        <MapContent
          query={query}
          isEditing={isEditing}
          onEdit={canEdit ? () => setIsEditing(true) : undefined}
          selectedPostId={postId}
          onSelect={(id) => navigation.setParams({ postId: id })}
          onOpenBar={(id) => openSection('bars', id)}
        />
      ) : (
        <View style={styles.placeholder}>
          <QueryState query={query} />
        </View>
      )}
    </OnSiteFrame>
  );
}

function MapContent({ query, isEditing, onEdit, selectedPostId, onSelect, onOpenBar }) {
  const colors = useColors();
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  const { project, posts: projectPosts } = useProject();
  const { posts: movedPosts, savePosition } = usePostPositions(projectPosts);
  const movePost = useUndoableMove(movedPosts, savePosition);
  const [panelHeight, setPanelHeight] = useState(0);

  const presenceByPostId = new Map(query.data.items.map((item) => [item.post_id, item]));
  const posts = movedPosts.map((post) => ({
    ...post,
    ...(presenceByPostId.get(post.id) ?? NO_PRESENCE),
  }));
  const selectedPost = posts.find(({ id }) => id === selectedPostId);
  const clearSelection = () => onSelect(undefined);

  const postPanelStyle = isLargeText ? styles.tallPostPanel : styles.postPanel;
  let panel = isWide ? <PostList posts={posts} onSelect={onSelect} /> : null;
  if (isEditing) {
    panel = (
      <PositionPanel
        posts={posts}
        selectedPost={selectedPost}
        onSelect={onSelect}
        onMove={movePost}
        onNudge={savePosition}
      />
    );
  } else if (selectedPost) {
    panel = (
      <PostPanel
        key={selectedPost.id}
        post={selectedPost}
        onOpenBar={onOpenBar}
        onPosition={onEdit}
        onClose={clearSelection}
      />
    );
  }

  return (
    <View style={styles.content}>
      <View style={styles.map}>
        <SiteMap
          imageKey={project.map_image_key}
          posts={posts.filter(isPositioned)}
          selectedPostId={selectedPostId}
          coveredHeight={panel ? panelHeight : 0}
          onSelect={onSelect}
          onMove={isEditing ? movePost : undefined}
          onTap={
            isEditing && selectedPost
              ? (position) => movePost(selectedPost.id, position)
              : clearSelection
          }
        />
        <MapToolbar query={query} posts={posts} onSelect={onSelect} />
      </View>
      {panel && (
        <View
          onLayout={(event) => setPanelHeight(isWide ? 0 : event.nativeEvent.layout.height)}
          style={[
            isWide
              ? styles.sidePanel
              : [styles.bottomPanel, isEditing ? styles.editPanel : postPanelStyle],
            { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          ]}
        >
          {panel}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, paddingTop: spacing.sm },
  content: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  map: { flex: 1 },
  sidePanel: { width: 360, borderLeftWidth: 1 },
  bottomPanel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    boxShadow: MAP_SHADOW,
  },
  postPanel: { height: '42%', minHeight: 190 },
  tallPostPanel: { height: '60%' },
  editPanel: { maxHeight: '60%' },
});
