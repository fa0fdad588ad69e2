import { useState } from 'react';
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
import { WalkInSheet } from './WalkInSheet';

export function BarSection({ postId, openSection }) {
  const project = useProject();
  const isWide = useIsWide();
  const bar = useBarView(postId);
  const actions = useBarActions(bar.post);
  const [isAddingWalkIn, setIsAddingWalkIn] = useState(false);

  function selectPost(nextPostId) {
    bar.selectPost(nextPostId);
    openSection('bars', nextPostId);
  }

  const summary = (
    <BarSummary bar={bar} actions={actions} onAddWalkIn={() => setIsAddingWalkIn(true)} />
  );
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
      <View style={[styles.fill, isWide && styles.wideContent]}>
        <View style={isWide && styles.sidebar}>
          <BarPickers bar={bar} onSelectPost={selectPost} />
          {isWide && bar.query.data && <ScrollContent>{summary}</ScrollContent>}
        </View>
        <View style={[styles.fill, isWide && styles.wideList]}>
          <QueryState query={bar.query}>
            {() => <CrewGroups bar={bar} actions={actions} header={!isWide && summary} />}
          </QueryState>
        </View>
      </View>
      {bar.canCheckIn && (
        <WalkInSheet
          isOpen={isAddingWalkIn}
          presentCrew={bar.presentCrew}
          onCheckIn={actions.checkIn}
          onClose={() => setIsAddingWalkIn(false)}
        />
      )}
    </OnSiteFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wideContent: { flexDirection: 'row' },
  sidebar: { width: 440 },
  wideList: { maxWidth: sizes.contentWidth + 2 * spacing.screen, paddingTop: spacing.md },
});
