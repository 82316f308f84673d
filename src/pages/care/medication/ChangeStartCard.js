import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { appendVersion, listResidentDoses } from '../../../../domain/care/medication/index.js';
import { addDays } from '../../../../domain/index.js';
import { useFormats } from '../../../hooks/index.js';
import { selectNow, selectTimezone, selectToday } from '../../../selectors/index.js';
import { selectResidentEntries } from '../../../selectors/medication/index.js';
import { Card, Column, Row, SegmentedControl, Tag, Text } from '../../../widgets/index.js';
import { useMarText } from './useMarText.js';

/** Asks when the changed `terms` start, and previews the doses that the choice leads to. */
export const ChangeStartCard = ({ resident, order, terms, startsToday, onChange }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  const { getDoseTag } = useMarText();
  const now = useSelector(selectNow);
  const today = useSelector(selectToday);
  const timezone = useSelector(selectTimezone);
  const entries = useSelector(state => selectResidentEntries(state, resident.id));
  const orders = [
    { ...order, versions: appendVersion(order, terms, { now, timezone, startsToday }) },
  ];

  const renderDoses = (label, date) => {
    const doses = listResidentDoses({ resident, orders, entries, date, timezone, now });
    return (
      <Column gap="xs">
        <Text variant="label">{label}</Text>
        <Row wrap gap="xs">
          {doses.length === 0 && <Text variant="caption">{t('mar.noDoseThisDay')}</Text>}
          {doses.map(dose => {
            const tag = getDoseTag(dose);
            return (
              <Tag
                key={dose.id}
                tone={tag.tone}
                label={`${formatTime(dose.scheduledAt)} ${tag.label}`}
              />
            );
          })}
        </Row>
      </Column>
    );
  };

  return (
    <Card title={t('orders.changeStarts')}>
      <SegmentedControl
        isInput
        label={t('orders.changeStarts')}
        options={[
          { value: false, label: t('common.tomorrow') },
          { value: true, label: t('common.today') },
        ]}
        value={startsToday}
        onChange={onChange}
      />
      <Text variant="caption">
        {t(startsToday ? 'orders.startsTodayHint' : 'orders.startsTomorrowHint')}
      </Text>
      {renderDoses(t('orders.dosesToday'), today)}
      {renderDoses(t('orders.dosesTomorrow'), addDays(today, 1))}
    </Card>
  );
};
