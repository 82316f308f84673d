import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getShiftMinutes, getWallTimes } from '../../../../domain/scheduling/index.js';
import { isNightShift, isWeekendShift } from '../../../../domain/scheduling/tools/unsocialHours.js';
import { useFormats } from '../../../hooks/index.js';
import { selectTimezone, selectUsers, selectUsersById } from '../../../selectors/index.js';
import {
  Banner,
  Card,
  EmptyState,
  IconAction,
  SegmentedControl,
  Table,
} from '../../../widgets/index.js';
import { useShiftColumn } from './useShiftColumn.js';

const PeopleTable = ({ assignments }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const timezone = useSelector(selectTimezone);
  const shiftsByUser = groupBy(assignments, 'assigneeId');
  const users = useSelector(selectUsers).filter(({ id }) => shiftsByUser[id]);
  const countShifts = (user, isCounted) =>
    shiftsByUser[user.id].filter(shift => isCounted(getWallTimes(shift, timezone))).length;

  const columns = [
    {
      key: 'name',
      title: t('common.name'),
      isStrong: true,
      render: ({ name }) => name,
      getDetail: ({ role }) => t(`roles.${role}`),
    },
    {
      key: 'hours',
      title: t('fill.hours'),
      width: 52,
      align: 'right',
      render: ({ id }) => `+${formatNumber(sumBy(shiftsByUser[id], getShiftMinutes) / 60)}`,
    },
    {
      key: 'nights',
      title: t('fill.nights'),
      width: 52,
      align: 'right',
      render: user => countShifts(user, isNightShift),
    },
    {
      key: 'weekend',
      title: t('fill.weekend'),
      width: 62,
      align: 'right',
      render: user => countShifts(user, isWeekendShift),
    },
  ];
  return <Table scroll columns={columns} rows={users} />;
};

const ShiftsTable = ({ assignments, excludedIds, onToggle }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const usersById = useSelector(selectUsersById);
  const getName = ({ assigneeId }) => usersById[assigneeId]?.name ?? '';

  const renderCheckbox = assignment => {
    const isIncluded = !excludedIds.includes(assignment.shiftId);
    return (
      <IconAction
        role="checkbox"
        aria-checked={isIncluded}
        icon={isIncluded ? 'square-check' : 'square'}
        color={isIncluded ? 'accent' : 'softText'}
        label={`${getName(assignment)}, ${formatDateTime(assignment.start)}`}
        onPress={() => onToggle(assignment.shiftId)}
      />
    );
  };
  const columns = [
    useShiftColumn(),
    {
      key: 'name',
      title: t('common.name'),
      render: getName,
      getDetail: ({ role }) => t(`roles.${role}`),
    },
    { key: 'include', title: t('fill.assign'), width: 52, align: 'right', render: renderCheckbox },
  ];
  return <Table scroll columns={columns} rows={assignments} />;
};

const UnfilledTable = ({ unfilled }) => {
  const { t } = useTranslation();
  const describeReasons = ({ reasons }) =>
    reasons
      .map(({ code, count }) =>
        t('fill.reason', { count, reason: t(`scheduling.finding.${code}`) })
      )
      .join('\n') || t('fill.nobodyHasRole');
  const columns = [
    useShiftColumn(),
    {
      key: 'reasons',
      title: t('fill.why'),
      render: ({ role }) => t(`roles.${role}`),
      getDetail: describeReasons,
    },
  ];
  return <Table scroll columns={columns} rows={unfilled} />;
};

/** A proposal by person and by shift, and the shifts that it leaves open. */
export const FillProposal = ({ proposal: { assignments, unfilled }, excludedIds, onToggle }) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState(assignments.length > 0 ? 'people' : 'unfilled');
  const included = assignments.filter(({ shiftId }) => !excludedIds.includes(shiftId));
  const openCount = assignments.length + unfilled.length;

  if (openCount === 0) {
    return (
      <Card>
        <EmptyState icon="calendar-check" title={t('fill.empty')} message={t('fill.emptyHint')} />
      </Card>
    );
  }
  const tabs = [
    { value: 'people', label: t('rotaTools.people') },
    { value: 'shifts', label: t('rotaTools.shifts') },
    unfilled.length > 0 && {
      value: 'unfilled',
      label: t('fill.unfilled', { count: unfilled.length }),
    },
  ];
  return (
    <>
      <Banner
        tone={included.length === openCount ? 'good' : 'caution'}
        title={t('fill.summary', { filledCount: included.length, count: openCount })}
        message={t('rotaTools.notSavedYet')}
      />
      {assignments.length > 0 && (
        <SegmentedControl options={tabs.filter(Boolean)} value={tab} onChange={setTab} />
      )}
      {tab === 'people' && <PeopleTable assignments={included} />}
      {tab === 'shifts' && (
        <ShiftsTable assignments={assignments} excludedIds={excludedIds} onToggle={onToggle} />
      )}
      {tab === 'unfilled' && <UnfilledTable unfilled={unfilled} />}
    </>
  );
};
