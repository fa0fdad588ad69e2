import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { Card } from '../../components/Card';
import { FieldMessage } from '../../components/FieldFrame';
import { FormField } from '../../components/FormField';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useProject } from '../../hooks/useProject';
import { usePermission } from '../../hooks/useUser';
import { t } from '../../i18n';
import { nameSchema } from '../../utils/fieldSchemas';
import { RecordEditor, RecordLoader } from './RecordEditor';
import { postTypeIcons, recordKinds } from './recordKinds';

const resolver = yupResolver(object({ name: nameSchema }));
const TYPE_OPTIONS = Object.keys(postTypeIcons).map((type) => ({
  value: type,
  label: t(`common.postTypes.${type}`),
}));

export function PostEditorScreen({ route }) {
  const { postById } = useProject();
  return (
    <RecordLoader kind={recordKinds.post} id={route.params?.postId} recordById={postById}>
      {(post) => <PostForm post={post} />}
    </RecordLoader>
  );
}

function PostForm({ post }) {
  const canOpenMap = usePermission('presence.view');
  const form = useForm({
    resolver,
    defaultValues: { name: post?.name ?? '', type: post?.type ?? 'bar' },
  });
  return (
    <RecordEditor kind={recordKinds.post} record={post} form={form}>
      <FormField form={form} name="type" as={PostTypeField} />
      {canOpenMap && <MapPosition post={post} />}
    </RecordEditor>
  );
}

function PostTypeField({ value, onChange }) {
  const label = t('setup.post.type');
  return (
    <Column>
      <SectionHeader title={label} />
      <SegmentedControl label={label} options={TYPE_OPTIONS} value={value} onChange={onChange} />
      <FieldMessage hint={t('setup.post.typeHint')} />
    </Column>
  );
}

function MapPosition({ post }) {
  const navigation = useNavigation();
  if (!post) return <Notice icon="map-marker-plus-outline" message={t('setup.post.placeLater')} />;
  const isPlaced = post.map_x !== undefined;
  const mapRoute = { screen: 'OnSite', params: { section: 'map', postId: post.id } };
  return (
    <Card>
      <ListRow
        icon={isPlaced ? 'map-marker-check-outline' : 'map-marker-plus-outline'}
        title={t('setup.post.position')}
        subtitle={t(isPlaced ? 'setup.post.movePin' : 'setup.post.placePin')}
        onPress={() => navigation.popTo('Home', mapRoute)}
      />
    </Card>
  );
}
