import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { findAwayPeriod, RESIDENT_STATUSES } from '../../../domain/care/index.js';
import { usePermission, useRecordQuery } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { selectResidentsByStatus } from '../../selectors/care/index.js';
import { selectDepartmentsById, selectNow } from '../../selectors/index.js';
import { filterBySearch } from '../../utilities/index.js';
import {
  Button,
  Column,
  EmptyState,
  LoadState,
  Page,
  ResourceLoadState,
  SearchField,
  SegmentedControl,
  Table,
  Tag,
} from '../../widgets/index.js';
import { useDepartmentFilter } from './useDepartmentFilter.js';

const ResidentTags = ({ resident }) => {
  const { t } = useTranslation();
  const awayPeriod = useSelector(state => findAwayPeriod(resident, selectNow(state)));
  const hasAllergies = resident.allergies.length > 0;
  return (
    <Column gap="xs" align="flex-end">
      {hasAllergies && <Tag tone="danger" label={t('residents.allergies')} />}
      {!hasAllergies && !resident.noKnownAllergies && (
        <Tag tone="caution" label={t('residents.allergiesNotRecorded')} />
      )}
      {awayPeriod && <Tag tone="caution" label={t('residents.away')} />}
    </Column>
  );
};

const listColumns = (departmentsById, t) => [
  { key: 'room', title: t('residents.roomShort'), width: 52, render: ({ room }) => room },
  {
    key: 'name',
    title: t('common.name'),
    isStrong: true,
    render: ({ name }) => name,
    getDetail: ({ departmentId }) => departmentsById[departmentId]?.name,
  },
  { key: 'tags', width: 96, align: 'right', render: row => <ResidentTags resident={row} /> },
];

export const ResidentsPage = ({ navigation }) => {
  const { t } = useTranslation();
  const canManage = usePermission('residents.manage');
  const [status, setStatus] = useState('active');
  const [searchText, setSearchText] = useState('');
  const { departmentFilter, isInDepartment } = useDepartmentFilter();
  const loadState = useRecordQuery('residents', status === 'active' ? null : { status });
  const residents = useSelector(state => selectResidentsByStatus(state, status));
  const departmentsById = useSelector(selectDepartmentsById);

  const matches = filterBySearch(
    residents.filter(isInDepartment),
    searchText,
    ({ name, room }) => `${name} ${room}`
  );
  const emptyHintKey =
    canManage && status === 'active' ? 'residents.addHint' : `residents.emptyHint.${status}`;
  const [emptyTitle, emptyMessage] =
    residents.length === 0
      ? [t(`residents.empty.${status}`), t(emptyHintKey)]
      : [t('common.noMatches'), t('care.noMatchesHint')];

  return (
    <Page
      title={t('tabs.residents')}
      scroll={false}
      footer={
        canManage && (
          <Button
            variant="filled"
            icon="user-plus"
            label={t('residents.add')}
            onPress={() => navigation.navigate(SCREENS.RESIDENT_FORM)}
          />
        )
      }
    >
      <Column gap="sm">
        <SearchField label={t('residents.search')} value={searchText} onChange={setSearchText} />
        <SegmentedControl
          options={RESIDENT_STATUSES.map(value => ({
            value,
            label: t(`residents.status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
        {departmentFilter}
      </Column>
      <ResourceLoadState resource="residents">
        <LoadState {...loadState}>
          <Table
            scroll
            columns={listColumns(departmentsById, t)}
            rows={matches}
            onRowPress={({ id }) => navigation.navigate(SCREENS.RESIDENT, { residentId: id })}
            empty={<EmptyState icon="users" title={emptyTitle} message={emptyMessage} />}
          />
        </LoadState>
      </ResourceLoadState>
    </Page>
  );
};
