import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { rankCandidates, toSlot } from '../../../../domain/scheduling/index.js';
import { useRemoteData } from '../../../hooks/index.js';
import { selectFacility, selectUsersById } from '../../../selectors/index.js';
import { selectRotaRevision, selectStoredWorkloads } from '../../../selectors/scheduling/index.js';
import { filterBySearch, joinDetails } from '../../../utilities/index.js';
import {
  Banner,
  Card,
  ListRow,
  LoadState,
  NoMatches,
  RowList,
  SearchField,
  Text,
} from '../../../widgets/index.js';
import { getCandidatesRequest } from '../candidates.js';
import { Findings } from '../Findings.js';
import { useShiftFormats } from '../useShiftFormats.js';

// Offline, the phone's own records are ranked, so that a manager still sees whom to call.
const useRanking = shift => {
  const facility = useSelector(selectFacility);
  const ranking = useRemoteData(getCandidatesRequest(shift), useSelector(selectRotaRevision));
  const isOffline = ranking.error?.code === 'offline';
  const workloads = useSelector(state => (isOffline ? selectStoredWorkloads(state) : null));
  if (!isOffline) return ranking;
  return { isOffline, data: { items: rankCandidates(workloads, toSlot(shift, facility)) } };
};

/** Staff ranked for `shift`, volunteers first. `getRowProps(candidate)` adds to each ListRow. */
export const CandidateList = ({ shift, excludedUserId, volunteerIds = [], getRowProps }) => {
  const { t } = useTranslation();
  const { formatWorkload } = useShiftFormats();
  const usersById = useSelector(selectUsersById);
  const ranking = useRanking(shift);
  const [searchText, setSearchText] = useState('');

  const candidates = sortBy(ranking.data?.items, ({ userId }) => !volunteerIds.includes(userId))
    .map(candidate => ({ ...candidate, user: usersById[candidate.userId] }))
    .filter(({ user }) => user?.active && user.id !== excludedUserId);

  const renderCandidate = (item, index) => (
    <ListRow
      index={index}
      title={item.user.name}
      subtitle={joinDetails(
        t(`roles.${item.user.role}`),
        item.blocks.length === 0 &&
          t('scheduling.workloadWithShift', {
            workload: formatWorkload(item.weekMinutes, item.limitMinutes),
          })
      )}
      chevron={false}
      {...getRowProps(item)}
    >
      {volunteerIds.includes(item.userId) && (
        <Text variant="label" color="good">
          {t('scheduling.volunteered')}
        </Text>
      )}
      <Findings check={item} />
    </ListRow>
  );

  return (
    <LoadState {...ranking}>
      {ranking.isOffline && (
        <Banner tone="caution" icon="cloud-off" message={t('scheduling.offlineCandidates')} />
      )}
      <SearchField value={searchText} onChange={setSearchText} />
      <Card padded={false} style={styles.list}>
        <RowList
          rows={filterBySearch(candidates, searchText, ({ user }) => user.name)}
          renderRow={renderCandidate}
          keyExtractor={({ userId }) => userId}
          ListEmptyComponent={NoMatches}
        />
      </Card>
    </LoadState>
  );
};

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
});
