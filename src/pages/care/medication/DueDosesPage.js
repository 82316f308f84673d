import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePermission } from '../../../hooks/index.js';
import { selectToday } from '../../../selectors/index.js';
import {
  selectDoseRound,
  selectReviewCount,
  selectUnloadedMarResource,
} from '../../../selectors/medication/index.js';
import { joinDetails } from '../../../utilities/index.js';
import {
  EmptyState,
  Page,
  ResourceLoadState,
  SegmentedControl,
  Table,
} from '../../../widgets/index.js';
import { useDepartmentFilter } from '../useDepartmentFilter.js';
import { DoseSheet } from './DoseSheet.js';
import { ReviewTable } from './ReviewTable.js';
import { StaleRecordsBanner } from '../StaleRecordsBanner.js';
import { useMarText } from './useMarText.js';

// Memoized, so that opening a dose renders only its sheet.
const DoseRound = memo(({ onDosePress }) => {
  const { t } = useTranslation();
  const { describeInstant } = useMarText();
  const { departmentFilter, isInDepartment } = useDepartmentFilter();
  const round = useSelector(selectDoseRound);
  const reviewCount = useSelector(selectReviewCount);
  const unloadedResource = useSelector(selectUnloadedMarResource);
  const today = useSelector(selectToday);
  const canReview = usePermission('doses.review');
  const [tab, setTab] = useState('due');

  if (unloadedResource) return <ResourceLoadState resource={unloadedResource} />;

  const listDoses = name => round[name].filter(({ resident }) => isInDepartment(resident));
  const [nextDose] = listDoses('upcoming');
  const tabs = [
    { value: 'due', label: t('mar.tab.due', { total: listDoses('due').length }) },
    { value: 'missed', label: t('mar.tab.missed', { total: listDoses('missed').length }) },
    canReview && { value: 'review', label: t('mar.tab.review', { total: reviewCount }) },
  ];
  const columns = [
    {
      key: 'time',
      title: t('common.time'),
      width: 64,
      isStrong: true,
      render: ({ time }) => time,
      getDetail: ({ date }) =>
        date !== today && t(date < today ? 'common.yesterday' : 'common.tomorrow'),
    },
    {
      key: 'resident',
      title: t('residents.resident'),
      isStrong: true,
      render: ({ resident }) => resident.name,
      getDetail: ({ resident }) => t('residents.roomNumber', { room: resident.room }),
    },
    {
      key: 'drug',
      title: t('orders.drug'),
      render: ({ order }) => order.drug,
      getDetail: ({ terms }) => joinDetails(terms.dose, terms.route),
    },
  ];
  const emptyMessage = nextDose
    ? t('mar.nextDose', { time: describeInstant(nextDose.scheduledAt) })
    : t(canReview ? 'mar.noUpcomingHintNurse' : 'mar.noUpcomingHint');

  return (
    <>
      <StaleRecordsBanner />
      <SegmentedControl options={tabs.filter(Boolean)} value={tab} onChange={setTab} />
      {tab === 'review' ? (
        <ReviewTable onDosePress={onDosePress} />
      ) : (
        <>
          {departmentFilter}
          <Table
            scroll
            columns={columns}
            rows={listDoses(tab)}
            onRowPress={onDosePress}
            empty={<EmptyState icon="pill" title={t(`mar.empty.${tab}`)} message={emptyMessage} />}
          />
        </>
      )}
    </>
  );
});

/** The medication round across residents. */
export const DueDosesPage = () => {
  const { t } = useTranslation();
  const [openDose, setOpenDose] = useState(null);
  return (
    <Page title={t('mar.dosesDue')} scroll={false}>
      <DoseRound onDosePress={setOpenDose} />
      {openDose && <DoseSheet openedDose={openDose} onClose={() => setOpenDose(null)} />}
    </Page>
  );
};
