import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { carePlanChangeSchema, newCarePlanSchema } from '../../../../domain/care/index.js';
import { addDays } from '../../../../domain/index.js';
import { useRecord, useRemoteData } from '../../../hooks/index.js';
import { selectToday } from '../../../selectors/index.js';
import { Form, LoadState, Page } from '../../../widgets/index.js';
import { AllergyNotice } from '../ResidentSummary.js';
import { useRecordEditor } from '../useRecordEditor.js';
import { DiagnosisInput } from './DiagnosisInput.js';
import { createBlankIntervention, InterventionsInput } from './InterventionsInput.js';

const DEFAULT_REVIEW_DAYS = 30;

const listFields = t => [
  { name: 'diagnosisTitle', label: t('carePlans.diagnosis'), Input: DiagnosisInput },
  {
    name: 'diagnosisCode',
    label: t('carePlans.code'),
    optional: true,
    inputProps: { autoCapitalize: 'characters', autoCorrect: false },
  },
  {
    name: 'goals',
    type: 'textList',
    label: t('carePlans.goals'),
    itemLabel: t('carePlans.goal'),
    addLabel: t('carePlans.addGoal'),
    optional: true,
  },
  {
    name: 'interventions',
    label: t('interventions.title'),
    Input: InterventionsInput,
    parse: items => items.filter(({ text }) => text.trim() !== ''),
    optional: true,
  },
  { name: 'reviewDate', type: 'date', label: t('carePlans.reviewDate') },
];

const CarePlanForm = ({ residentId, plan }) => {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const { original, identity, saveRecord, closeEditor } = useRecordEditor('care-plans', plan);

  return (
    <Form
      fields={listFields(t)}
      schema={original ? carePlanChangeSchema : newCarePlanSchema}
      initialValues={
        original ?? {
          interventions: [createBlankIntervention()],
          reviewDate: addDays(today, DEFAULT_REVIEW_DAYS),
        }
      }
      toBody={values => ({ ...values, ...identity, residentId })}
      onSubmit={saveRecord}
      onSuccess={closeEditor}
    />
  );
};

/** Edits the route's `carePlanId`, or adds a plan for its `residentId`. */
export const CarePlanFormPage = ({ route }) => {
  const { residentId, carePlanId } = route.params;
  const { t } = useTranslation();
  const resident = useRecord('residents', residentId);
  // Plans and interventions sync separately, so the stored copies can be of different versions.
  const { data: plan, ...loadState } = useRemoteData(
    carePlanId ? { path: `/care-plans/${carePlanId}` } : null
  );

  return (
    <Page title={t(carePlanId ? 'carePlans.edit' : 'carePlans.new')} subtitle={resident?.name}>
      {resident && <AllergyNotice resident={resident} />}
      {carePlanId && !plan ? (
        <LoadState {...loadState} />
      ) : (
        <CarePlanForm residentId={residentId} plan={plan} />
      )}
    </Page>
  );
};
