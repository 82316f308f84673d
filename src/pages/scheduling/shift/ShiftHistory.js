import { useTranslation } from 'react-i18next';

import { useRemoteData } from '../../../hooks/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Card, ListRow, LoadState, Text } from '../../../widgets/index.js';
import { Findings } from '../Findings.js';
import { useShiftFormats } from '../useShiftFormats.js';

export const ShiftHistory = ({ shift }) => {
  const { t } = useTranslation();
  const { formatShift, formatPosition, formatDateTime, getUserName } = useShiftFormats();
  const history = useRemoteData({ path: `/shifts/${shift.id}/history` }, shift.version);

  const formatAssignee = ({ assigneeId }) => getUserName(assigneeId) || t('scheduling.openShift');
  const listDifferences = ({ before, after }) =>
    [formatAssignee, formatShift, formatPosition].flatMap(format => {
      if (!before) return [format(after)];
      return format(before) === format(after) ? [] : [`${format(before)} → ${format(after)}`];
    });

  return (
    <Card title={t('scheduling.history')} padded={false}>
      <LoadState {...history}>
        {history.data?.items.map((event, index) => (
          <ListRow
            key={event.id}
            index={index}
            title={t(`scheduling.action.${event.action}`)}
            subtitle={joinDetails(getUserName(event.userId), formatDateTime(event.at))}
          >
            {listDifferences(event).map(line => (
              <Text key={line} variant="caption" color="text">
                {line}
              </Text>
            ))}
            <Findings check={event} />
          </ListRow>
        ))}
      </LoadState>
    </Card>
  );
};
