import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Swatch } from '../../components/Swatch';
import { spacing } from '../../constants/theme';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { joinDetails } from '../../utils/joinDetails';
import { postTypeIcons, recordKinds } from './recordKinds';
import { AddRecordButton, RecordList, splitArchived } from './RecordList';

const LIST_OPTIONS = [
  { value: 'role', label: t('setup.role.list') },
  { value: 'post', label: t('setup.post.list') },
];

function describeJobRole(jobRole) {
  return { leading: <Swatch color={jobRole.color} size={18} /> };
}

function describePost(post) {
  return {
    icon: postTypeIcons[post.type],
    subtitle: joinDetails(
      t(`common.postTypes.${post.type}`),
      post.map_x === undefined && t('setup.post.notPlaced'),
    ),
  };
}

export function RolesAndPostsScreen({ navigation, route }) {
  const { project, jobRoleById, postById } = useProject();
  const showsPosts = route.params?.list === 'post';
  const kind = showsPosts ? recordKinds.post : recordKinds.role;

  return (
    <Screen
      header={<ScreenHeader title={t('setup.rolesAndPosts')} subtitle={project.name} />}
      footer={<AddRecordButton kind={kind} />}
    >
      <View style={styles.listChoice}>
        <SegmentedControl
          label={t('setup.rolesAndPosts')}
          options={LIST_OPTIONS}
          value={kind.name}
          onChange={(list) => navigation.setParams({ list })}
        />
      </View>
      <RecordList
        key={kind.name}
        kind={kind}
        sections={splitArchived(showsPosts ? postById : jobRoleById)}
        describeRecord={showsPosts ? describePost : describeJobRole}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listChoice: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
