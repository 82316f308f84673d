import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { awaySchema, findAwayPeriod } from '../../../domain/care/index.js';
import { runRecordAction } from '../../actions/index.js';
import { selectNow, selectToday } from '../../selectors/index.js';
import { Button, Form, Sheet, Text } from '../../widgets/index.js';
import { useWallTime } from './useWallTime.js';

export const AwaySheet = ({ resident, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const awayPeriod = useSelector(state => findAwayPeriod(resident, selectNow(state)));
  const { splitInstant, joinInstant, validateWallTime } = useWallTime();

  const markReturned = async () => {
    await dispatch(runRecordAction('residents', resident.id, 'return'));
    onClose();
  };

  return (
    <Sheet title={t('residents.markAway')} subtitle={resident.name} onClose={onClose}>
      <Text color="softText">{t('residents.awayHint')}</Text>
      <Form
        fields={[
          { name: 'date', type: 'date', label: t('residents.returnDate'), isHalfWidth: true },
          { name: 'time', type: 'time', label: t('residents.returnTime'), isHalfWidth: true },
        ]}
        schema={awaySchema}
        initialValues={awayPeriod ? splitInstant(awayPeriod.until) : { date: today }}
        toBody={values => ({ until: joinInstant(values) })}
        validate={validateWallTime}
        onSubmit={body => dispatch(runRecordAction('residents', resident.id, 'away', body))}
        onSuccess={onClose}
      />
      {awayPeriod && (
        <Button icon="house" label={t('residents.markReturned')} onPress={markReturned} />
      )}
    </Sheet>
  );
};
