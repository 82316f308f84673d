import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { OUTCOMES, outcomeSchema } from '../../../../domain/care/index.js';
import { logIntervention } from '../../../actions/care/index.js';
import { useToast } from '../../../hooks/index.js';
import { selectSignedInUser } from '../../../selectors/index.js';
import { generateId } from '../../../utilities/index.js';
import { Card, Form, Sheet, Text } from '../../../widgets/index.js';
import { ResidentSummary } from '../ResidentSummary.js';
import { LogRow } from './LogRow.js';

export const InterventionSheet = ({ resident, intervention, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const user = useSelector(selectSignedInUser);
  const [logId] = useState(generateId);
  const [outcome, setOutcome] = useState('done');
  const { text, latestLog } = intervention;

  const fields = [
    {
      name: 'outcome',
      type: 'segmented',
      label: t('interventions.outcome'),
      options: OUTCOMES.map(value => ({ value, label: t(`interventions.status.${value}`) })),
      onChange: value => setOutcome(value),
    },
    {
      name: 'note',
      type: 'multiline',
      label: t('common.note'),
      optional: outcome === 'not_done',
      isVisible: () => outcome !== 'done',
    },
  ];

  const handleSuccess = () => {
    showToast(t('common.saved'));
    onClose();
  };

  return (
    <Sheet
      title={t('interventions.record')}
      subtitle={t('interventions.signedBy', { name: user.name })}
      onClose={onClose}
    >
      <ResidentSummary resident={resident} />
      <Card>
        <Text variant="heading">{text}</Text>
        {latestLog && <LogRow log={latestLog} title={t('interventions.latestLog')} />}
      </Card>
      <Form
        fields={fields}
        schema={outcomeSchema}
        initialValues={{ outcome }}
        onSubmit={body => dispatch(logIntervention(resident, intervention, { id: logId, ...body }))}
        onSuccess={handleSuccess}
      />
    </Sheet>
  );
};
