import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { MAX_MINIMUM_COUNT, minimumSchema } from '../../../../domain/scheduling/index.js';
import { addRecord } from '../../../actions/index.js';
import { selectFacility } from '../../../selectors/index.js';
import { Card, Form, IconAction, ListRow, Row, Sheet, Text } from '../../../widgets/index.js';
import { listWeekdays, useShiftFormats } from '../useShiftFormats.js';

/** Steps the counts of `weekdays` together, and shows their range. */
const StepperRow = ({ label, weekdays, counts, index, onChange }) => {
  const { t } = useTranslation();
  const shownCounts = weekdays.map(weekday => counts[weekday - 1]);
  const [lowest, highest] = [Math.min(...shownCounts), Math.max(...shownCounts)];
  const stepCounts = step =>
    onChange(
      counts.map((count, countIndex) =>
        weekdays.includes(countIndex + 1) ? Math.max(0, count + step) : count
      )
    );

  return (
    <ListRow
      index={index}
      title={label}
      trailing={
        <Row gap="none" style={styles.stepper}>
          <IconAction
            icon="minus"
            color="accent"
            label={t('scheduling.minimums.fewer', { label })}
            disabled={highest === 0}
            onPress={() => stepCounts(-1)}
          />
          <Text variant="strong" align="center" style={styles.count}>
            {lowest === highest ? lowest : `${lowest}–${highest}`}
          </Text>
          <IconAction
            icon="plus"
            color="accent"
            label={t('scheduling.minimums.more', { label })}
            disabled={highest === MAX_MINIMUM_COUNT}
            onPress={() => stepCounts(1)}
          />
        </Row>
      }
    />
  );
};

const CountsInput = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { formatWeekday } = useShiftFormats();
  const weekdays = listWeekdays(useSelector(selectFacility).firstWeekday);
  const rows = [
    { label: t('scheduling.minimums.everyDay'), weekdays },
    ...weekdays.map(weekday => ({ label: formatWeekday(weekday), weekdays: [weekday] })),
  ];

  return (
    <Card padded={false}>
      {rows.map((row, index) => (
        <StepperRow key={row.label} {...row} index={index} counts={value} onChange={onChange} />
      ))}
    </Card>
  );
};

export const MinimumSheet = ({ minimum, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatMinimum, getDepartmentName } = useShiftFormats();

  return (
    <Sheet
      title={formatMinimum(minimum)}
      subtitle={getDepartmentName(minimum.departmentId)}
      onClose={onClose}
    >
      <Form
        fields={[{ name: 'counts', label: t('scheduling.minimums.counts'), Input: CountsInput }]}
        schema={minimumSchema}
        initialValues={minimum}
        toBody={({ counts }) => ({ ...minimum, counts })}
        onSubmit={body => dispatch(addRecord('staffing-minimums', body))}
        onSuccess={onClose}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  stepper: { marginVertical: -6 },
  count: { minWidth: 48 },
});
