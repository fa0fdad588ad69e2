import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { usePreference } from '../../hooks/usePreference';
import { useProject } from '../../hooks/useProject';
import { useRepeatedCall } from '../../hooks/useRepeatedCall';
import { useRuntime } from '../../hooks/useRuntime';
import { usePermission, useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { BarSection } from './bar/BarSection';
import { HeadcountSection } from './headcount/HeadcountSection';
import { MapSection } from './map/MapSection';
import { OnSiteFrame } from './OnSiteFrame';

const COMPONENT_BY_SECTION = { map: MapSection, bars: BarSection, headcount: HeadcountSection };
const REFETCH_INTERVAL_MS = 30_000;

/** Route params: `section` (map, bars or headcount) and `postId`. */
export function OnSiteScreen({ route, navigation }) {
  const { cache } = useRuntime();
  const { posts } = useProject();
  const defaultSection = useUser().app_role === 'lead' ? 'bars' : 'map';
  const [lastSection, setLastSection] = usePreference('onSiteSection', defaultSection);
  const { section: linkedSection, postId } = route.params ?? {};
  const section = linkedSection in COMPONENT_BY_SECTION ? linkedSection : lastSection;

  // A shift that starts or ends changes the required counts without any live message.
  useRepeatedCall(() => {
    if (navigation.isFocused()) cache.invalidateReads(['presence']);
  }, REFETCH_INTERVAL_MS);

  function openSection(nextSection, nextPostId) {
    setLastSection(nextSection);
    navigation.setParams({ section: nextSection, postId: nextPostId });
  }

  const Section = posts.length > 0 ? COMPONENT_BY_SECTION[section] : NoPostsSection;
  return (
    <Section navigation={navigation} postId={postId} openSection={openSection} section={section} />
  );
}

function NoPostsSection({ navigation, section, openSection }) {
  const canEdit = usePermission('schedule.edit');
  return (
    <OnSiteFrame section={section} openSection={openSection}>
      <EmptyState
        icon="map-marker-plus-outline"
        title={t('onSite.noPostsTitle')}
        message={t('onSite.noPostsMessage')}
      >
        {canEdit && (
          <Button
            icon="plus"
            label={t('onSite.addPosts')}
            onPress={() => navigation.navigate('PostEditor')}
          />
        )}
      </EmptyState>
    </OnSiteFrame>
  );
}
