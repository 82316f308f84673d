import isMatch from 'lodash/isMatch.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DOSE_RESULTS,
  entryFieldsSchema,
  isNoteRequired,
} from '../../../../domain/care/medication/index.js';
import { isFutureTime } from '../../../../domain/index.js';
import { Banner, Form, useUnsavedInput } from '../../../widgets/index.js';
import { useWallTime } from '../useWallTime.js';
import { DoseWarnings } from './DoseWarnings.js';

/** The result, time and note of a new entry or a correction. `recorder` is from useDoseRecorder. */
export const DoseForm = ({ dose, recorder, initialFields, onSaved }) => {
  const { t } = useTranslation();
  const { splitInstant, joinInstant, validateWallTime } = useWallTime();
  const [initialInstant] = useState(() => initialFields.recordedAt ?? recorder.readNow());
  const initialWallTime = splitInstant(initialInstant);
  const [chosenResult, setChosenResult] = useState(initialFields.result);
  const { correctsId } = initialFields;
  // Someone who tapped Given may believe that it is saved, so closing always asks.
  useUnsavedInput(!correctsId);

  const needsNote = entryFields =>
    isNoteRequired(entryFields) || recorder.listWarnings(entryFields).length > 0;

  const options = DOSE_RESULTS.filter(result => result !== 'given' || recorder.canGive)
    .filter(result => result !== 'missed' || !dose.order.prn)
    .map(value => ({ value, label: t(`mar.state.${value}`) }));
  const withdrawal = { value: 'due', label: t('mar.withdraw'), detail: t('mar.withdrawHint') };
  const isGiven = ({ result }) => result === 'given';
  const fields = [
    {
      name: 'result',
      type: correctsId ? 'select' : 'segmented',
      label: t('mar.result'),
      options: correctsId ? [...options, withdrawal] : options,
      onChange: result => setChosenResult(result),
    },
    {
      name: 'date',
      type: 'date',
      label: t('mar.dateGiven'),
      isHalfWidth: true,
      isVisible: isGiven,
    },
    {
      name: 'time',
      type: 'time',
      label: t('mar.timeGiven'),
      isHalfWidth: true,
      isVisible: isGiven,
    },
    {
      name: 'note',
      type: 'multiline',
      label: t('common.note'),
      optional: !needsNote({ ...initialFields, result: chosenResult }),
    },
  ];

  // An unedited time keeps its seconds, and its occurrence in an hour that the clocks repeat.
  const getGivenAt = values =>
    isMatch(values, initialWallTime) ? initialInstant : joinInstant(values);
  const toEntryFields = values => ({
    result: values.result,
    note: values.note,
    correctsId,
    recordedAt: values.date && values.time ? getGivenAt(values) : recorder.readNow(),
  });

  const validateValues = values => {
    const entryFields = toEntryFields(values);
    return {
      ...(isGiven(values) && validateWallTime(values)),
      ...(isFutureTime(entryFields.recordedAt, recorder.readNow()) && {
        time: t('mar.futureTime'),
      }),
      result: isGiven(values) && !recorder.canGive && t('mar.allergyNeedsNurse'),
      note: needsNote(entryFields) && !values.note && t('errors.dose_note_required'),
    };
  };

  return (
    <Form
      fields={fields}
      schema={entryFieldsSchema}
      initialValues={{ result: initialFields.result, ...initialWallTime }}
      toBody={toEntryFields}
      validate={validateValues}
      submitLabel={t(correctsId ? 'mar.saveCorrection' : 'common.save')}
      onSubmit={recorder.saveEntry}
      onSuccess={onSaved}
    >
      {({ values }) => (
        <>
          {recorder.isSuperseded(correctsId) && (
            <Banner tone="danger" message={t('mar.recordedMeanwhile')} />
          )}
          <DoseWarnings dose={dose} warnings={recorder.listWarnings(toEntryFields(values))} />
        </>
      )}
    </Form>
  );
};
