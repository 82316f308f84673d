import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { getWeekStart } from '../../../domain/index.js';
import { useIsWideLayout, usePermission } from '../../hooks/index.js';
import { selectFacility, selectToday } from '../../selectors/index.js';
import { Page, ResourceLoadState, Row, SegmentedControl } from '../../widgets/index.js';
import { DepartmentPicker, useDepartmentChoice } from './DepartmentPicker.js';
import { NoDepartments } from './NoDepartments.js';
import { OpenShiftsView } from './OpenShiftsView.js';
import { OwnShiftsView } from './OwnShiftsView.js';
import { RequestsView } from './requests/RequestsView.js';
import { WeekButtons } from './week/WeekButtons.js';
import { WeekMenu } from './week/WeekMenu.js';
import { WeekPager } from './week/WeekPager.js';
import { WeekView } from './week/WeekView.js';

const VIEWS = ['mine', 'week', 'open', 'requests'];

/** The route's `view` selects a tab. Managers start on the week and staff on their own shifts. */
export const SchedulePage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const canManage = usePermission('shifts.manage');
  const today = useSelector(selectToday);
  const { firstWeekday } = useSelector(selectFacility);
  const departmentChoice = useDepartmentChoice();
  const [shownDate, setShownDate] = useState(null);

  const view = route.params?.view ?? (canManage ? 'week' : 'mine');
  const weekStart = getWeekStart(shownDate ?? today, firstWeekday);
  const departmentId = departmentChoice.department?.id;
  const hasWeekControls = view === 'week' && Boolean(departmentId);

  // The controls respond to a tap first, and the content follows in an interruptible render.
  const contentView = useDeferredValue(view, null);
  const week = {
    departmentId: useDeferredValue(departmentId),
    weekStart: useDeferredValue(weekStart),
  };
  const showsGrid = contentView === 'week' && Boolean(week.departmentId);
  const weekButtons = showsGrid && canManage && <WeekButtons {...week} isWide={isWide} />;
  const weekControls = hasWeekControls && (
    <Row justify="space-between" style={!isWide && styles.weekControls}>
      <DepartmentPicker {...departmentChoice} />
      <WeekPager
        weekStart={weekStart}
        onChange={setShownDate}
        onReset={weekStart === getWeekStart(today, firstWeekday) ? null : () => setShownDate(null)}
      />
    </Row>
  );

  return (
    <Page
      wide
      scroll={false}
      title={t('tabs.schedule')}
      actions={
        <>
          {isWide && weekControls}
          {hasWeekControls && canManage && (
            <WeekMenu departmentId={departmentId} weekStart={weekStart} />
          )}
        </>
      }
    >
      <Row justify="space-between" align="stretch">
        <SegmentedControl
          label={t('tabs.schedule')}
          options={VIEWS.map(value => ({ value, label: t(`scheduling.view.${value}`) }))}
          value={view}
          onChange={value => navigation.setParams({ view: value })}
          style={isWide ? styles.wideTabs : styles.tabs}
        />
        {isWide && weekButtons}
      </Row>
      {!isWide && weekControls}
      <ResourceLoadState resource={contentView === 'requests' ? 'shift-requests' : 'shifts'}>
        {contentView === 'mine' && <OwnShiftsView />}
        {contentView === 'week' &&
          (showsGrid ? <WeekView {...week} isWide={isWide} /> : <NoDepartments />)}
        {contentView === 'open' && <OpenShiftsView />}
        {contentView === 'requests' && <RequestsView />}
      </ResourceLoadState>
      {!isWide && weekButtons}
    </Page>
  );
};

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  wideTabs: { width: 330 },
  weekControls: { marginVertical: -10 },
});
