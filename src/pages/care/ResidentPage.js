import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../globalStyles/index.js';
import { useFormats, usePermission, useRecord } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import {
  Banner,
  EmptyState,
  IconAction,
  LoadState,
  Page,
  SegmentedControl,
} from '../../widgets/index.js';
import { AppointmentsTab } from './appointments/AppointmentsTab.js';
import { AwaySheet } from './AwaySheet.js';
import { MarTab } from './medication/index.js';
import { CarePlanTab } from './plans/CarePlanTab.js';
import { ResidentSummary } from './ResidentSummary.js';
import { useDischargedResidents } from './useDischargedResidents.js';

const TABS = { carePlan: CarePlanTab, mar: MarTab, appointments: AppointmentsTab };

/** The route's `residentId`, open at `tab`, a key of TABS. */
export const ResidentPage = ({ navigation, route }) => {
  const { residentId, tab = 'carePlan' } = route.params;
  const { t } = useTranslation();
  const { formatInstantDate, formatTime } = useFormats();
  const canManage = usePermission('residents.manage');
  const resident = useRecord('residents', residentId);
  const loadState = useDischargedResidents([residentId]);
  const [isAwaySheetOpen, setIsAwaySheetOpen] = useState(false);

  if (!resident) {
    return (
      <Page title={t('residents.resident')}>
        <LoadState {...loadState}>
          <EmptyState icon="user-x" title={t('errors.not_found')} />
        </LoadState>
      </Page>
    );
  }

  const { dischargedAt } = resident;
  const Tab = TABS[tab];
  const actions = canManage && (
    <>
      {!dischargedAt && (
        <IconAction
          icon="luggage"
          label={t('residents.markAway')}
          onPress={() => setIsAwaySheetOpen(true)}
        />
      )}
      <IconAction
        icon="pencil"
        label={t('residents.edit')}
        onPress={() => navigation.navigate(SCREENS.RESIDENT_FORM, { residentId })}
      />
    </>
  );

  return (
    <Page title={t('residents.resident')} actions={actions} scroll={false} padded={false}>
      <ScrollView persistentScrollbar style={styles.summary} contentContainerStyle={styles.content}>
        <ResidentSummary resident={resident} />
      </ScrollView>
      <SegmentedControl
        options={Object.keys(TABS).map(value => ({ value, label: t(`residents.tab.${value}`) }))}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
        style={styles.tabs}
      />
      <ScrollView
        key={`${residentId} ${tab}`}
        contentContainerStyle={[styles.content, styles.tabContent]}
        keyboardShouldPersistTaps="handled"
      >
        {dischargedAt && (
          <Banner
            tone="neutral"
            message={t('residents.dischargedOn', {
              date: formatInstantDate(dischargedAt, 'birth'),
              time: formatTime(dischargedAt),
            })}
          />
        )}
        <Tab resident={resident} />
      </ScrollView>
      {isAwaySheetOpen && (
        <AwaySheet resident={resident} onClose={() => setIsAwaySheetOpen(false)} />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  // Pinned above the tabs. It scrolls only if a long allergy list would fill the screen.
  summary: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  tabs: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
  tabContent: { paddingTop: SPACING.xs },
  content: { gap: SPACING.md, padding: SPACING.md },
});
