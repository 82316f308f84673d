import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { findAwayPeriod, isReviewDue } from '../../../../domain/care/index.js';
import { useFormats } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import {
  selectCarePlansByStatus,
  selectPlanInterventions,
  selectResidentsById,
  selectUnloadedPlanResource,
} from '../../../selectors/care/index.js';
import { selectNow, selectToday } from '../../../selectors/index.js';
import { filterBySearch } from '../../../utilities/index.js';
import {
  Column,
  EmptyState,
  Page,
  ResourceLoadState,
  SearchField,
  Table,
  Tag,
  Text,
} from '../../../widgets/index.js';
import { useDepartmentFilter } from '../useDepartmentFilter.js';

const PlanStatus = ({ plan }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useSelector(selectToday);
  const awayPeriod = useSelector(state => findAwayPeriod(plan.resident, selectNow(state)));
  const interventions = useSelector(state => selectPlanInterventions(state, plan.id));
  const dueCount = interventions.filter(({ status }) => status === 'due').length;

  return (
    <Column gap="xs" align="flex-end">
      {isReviewDue(plan, today) ? (
        <Tag tone="caution" label={t('carePlans.reviewDue')} />
      ) : (
        <Text variant="caption" align="right">
          {t('carePlans.reviewOn', { date: formatDate(plan.reviewDate, 'dayMonth') })}
        </Text>
      )}
      {awayPeriod && <Tag label={t('residents.away')} />}
      {!awayPeriod && dueCount > 0 && (
        <Tag tone="accent" label={t('interventions.dueCount', { count: dueCount })} />
      )}
    </Column>
  );
};

const listColumns = t => [
  {
    key: 'resident',
    title: t('residents.resident'),
    isStrong: true,
    render: ({ resident }) => resident.name,
    getDetail: ({ diagnosisTitle }) => diagnosisTitle,
  },
  {
    key: 'status',
    title: t('common.status'),
    width: 110,
    align: 'right',
    render: plan => <PlanStatus plan={plan} />,
  },
];

export const CarePlansPage = ({ navigation }) => {
  const { t } = useTranslation();
  const plans = useSelector(state => selectCarePlansByStatus(state, 'active'));
  const residentsById = useSelector(selectResidentsById);
  const unloadedResource = useSelector(selectUnloadedPlanResource);
  const { departmentFilter, isInDepartment } = useDepartmentFilter();
  const [searchText, setSearchText] = useState('');

  const rows = plans
    .map(plan => ({ ...plan, resident: residentsById[plan.residentId] }))
    .filter(({ resident }) => resident && isInDepartment(resident));
  const matches = filterBySearch(
    rows,
    searchText,
    ({ resident, diagnosisTitle }) => `${resident.name} ${resident.room} ${diagnosisTitle}`
  );

  return (
    <Page title={t('carePlans.title')} scroll={false}>
      <Column gap="sm">
        <SearchField label={t('carePlans.search')} value={searchText} onChange={setSearchText} />
        {departmentFilter}
      </Column>
      <ResourceLoadState resource={unloadedResource ?? 'care-plans'}>
        <Table
          scroll
          columns={listColumns(t)}
          rows={matches}
          onRowPress={({ residentId }) => navigation.navigate(SCREENS.RESIDENT, { residentId })}
          empty={
            <EmptyState
              icon="clipboard-list"
              title={t(plans.length === 0 ? 'carePlans.empty' : 'common.noMatches')}
              message={t(plans.length === 0 ? 'carePlans.emptyHint' : 'care.noMatchesHint')}
            />
          }
        />
      </ResourceLoadState>
    </Page>
  );
};
