import { useTranslation } from 'react-i18next';

import { getShiftMinutes } from '../../../../domain/scheduling/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Card, Column, Row, Tag, Text } from '../../../widgets/index.js';
import { useShiftFormats } from '../useShiftFormats.js';

/** The card at the top of a page about one shift. */
export const ShiftSummary = ({ shift, children }) => {
  const { t } = useTranslation();
  const formats = useShiftFormats();

  return (
    <Card>
      <Column gap="none">
        <Row justify="space-between">
          <Text variant="caption">{formats.formatInstantDate(shift.start, 'long')}</Text>
          {shift.draft && <Tag label={t('scheduling.draft')} />}
          {shift.offered && <Tag tone="accent" label={t('scheduling.offered')} />}
          {shift.status === 'cancelled' && <Tag tone="danger" label={t('scheduling.cancelled')} />}
        </Row>
        <Text variant="display">{formats.formatShiftTimes(shift)}</Text>
        <Text variant="caption">
          {joinDetails(
            formats.getTypeName(shift),
            formats.formatDuration(getShiftMinutes(shift)),
            formats.formatPosition(shift)
          )}
        </Text>
      </Column>
      {children}
    </Card>
  );
};
