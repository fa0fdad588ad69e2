import { StyleSheet, View } from 'react-native';
import { PrintButton } from '../../../components/PrintButton';
import { QueryState } from '../../../components/QueryState';
import { ScrollContent } from '../../../components/Screen';
import { sizes, spacing } from '../../../constants/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { OnSiteFrame } from '../OnSiteFrame';
import { BarPickers } from './BarPickers';
import { BarSummary } from './BarSummary';
import { createCheckInDocument } from './checkInDocument';
import { CrewGroups } from './CrewGroups';
import { useBarActions } from './useBarActions';
import { useBarView } from './useBarView';

export function BarSection({ postId, openSection }) {
  const project = useProject();
  const isWide = useIsWide();
  const bar = useBarView(postId);
  const actions = useBarActions(bar.post);

  function selectPost(nextPostId) {
    bar.selectPost(nextPostId);
    openSection('bars', nextPostId);
  }

  const pickers = <BarPickers bar={bar} onSelectPost={selectPost} />;
  const summary = <BarSummary bar={bar} actions={actions} />;
  const printButton = (
    <PrintButton
      isIconOnly
      label={t('onSite.bar.print')}
      isDisabled={!bar.query.data}
      loadDocument={() => createCheckInDocument(bar, project)}
    />
  );

  return (
    <OnSiteFrame section="bars" openSection={openSection} action={printButton}>
      {isWide ? (
        <View style={styles.wideContent}>
          <View style={styles.sidebar}>
            {pickers}
            {bar.query.data && <ScrollContent>{summary}</ScrollContent>}
          </View>
          <View style={styles.wideList}>
            <QueryState query={bar.query}>
              {() => <CrewGroups bar={bar} actions={actions} />}
            </QueryState>
          </View>
        </View>
      ) : (
        <>
          {pickers}
          <QueryState query={bar.query}>
            {() => <CrewGroups bar={bar} actions={actions} header={summary} />}
          </QueryState>
        </>
      )}
    </OnSiteFrame>
  );
}

const styles = StyleSheet.create({
  wideContent: { flex: 1, flexDirection: 'row' },
  sidebar: { width: 440 },
  wideList: { flex: 1, maxWidth: sizes.contentWidth + 2 * spacing.screen, paddingTop: spacing.xs },
});
