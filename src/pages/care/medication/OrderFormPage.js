import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  findAllergyMatches,
  isScheduleChange,
  MAX_INTERVAL_HOURS,
  newOrderSchema,
  orderChangeSchema,
} from '../../../../domain/care/medication/index.js';
import { useRecord } from '../../../hooks/index.js';
import { selectNow, selectToday } from '../../../selectors/index.js';
import { Banner, Button, Form, Page, Text, useDialog } from '../../../widgets/index.js';
import { ResidentSummary } from '../ResidentSummary.js';
import { useRecordEditor } from '../useRecordEditor.js';
import { ChangeStartCard } from './ChangeStartCard.js';
import { useMarText } from './useMarText.js';
import { toFormValues, toOrderTerms, useOrderFields } from './useOrderFields.js';

/** Changes or stops the route's `orderId`, or adds an order for its `residentId`. */
export const OrderFormPage = ({ route }) => {
  const { residentId, orderId } = route.params;
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { describeMatches, getUserName } = useMarText();
  const now = useSelector(selectNow);
  const today = useSelector(selectToday);
  const storedResident = useRecord('residents', residentId);
  const [openedResident] = useState(storedResident);
  const resident = storedResident ?? openedResident;
  const editor = useRecordEditor('med-orders', useRecord('med-orders', orderId));
  const { original: order, identity, saveRecord, closeEditor } = editor;
  const fields = useOrderFields(order);
  const [startsToday, setStartsToday] = useState(false);

  const toBody = values => ({
    ...identity,
    ...(order
      ? { startsToday }
      : { residentId, drug: values.drug, prn: values.frequency === 'prn' }),
    ...toOrderTerms(values),
    delegateIds: values.delegateIds,
  });

  const validateInterval = ({ minIntervalHours: hours = null }) => ({
    minIntervalHours:
      hours !== null &&
      (hours < 1 / 60 || hours > MAX_INTERVAL_HOURS) &&
      t('orders.intervalRange', { limit: MAX_INTERVAL_HOURS }),
  });

  // The server's match is shown, because it may know of an allergy that this phone does not.
  const saveOrder = (body, { drug = order.drug }) =>
    saveRecord(body).catch(async error => {
      if (error.code !== 'allergy_warning') throw error;
      const isConfirmed = await confirm({
        title: t('mar.allergyWarning'),
        message: describeMatches(error.details.matches, drug),
        confirmLabel: t('orders.orderAnyway'),
        isDestructive: true,
      });
      return isConfirmed && saveRecord({ ...body, allergyConfirmed: true });
    });

  const stopOrder = async () => {
    const isConfirmed = await confirm({
      title: t('orders.stopTitle', { drug: order.drug }),
      message: t('orders.stopMessage', { name: resident.name }),
      confirmLabel: t('orders.stop'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveRecord({ ...identity, status: 'stopped' });
    closeEditor();
  };

  const matches = order ? findAllergyMatches(resident.allergies, order.drug) : [];
  const describeConfirmation = () =>
    order.allergyConfirmedBy && order.unconfirmedAllergies.length === 0
      ? t('mar.allergyConfirmedBy', { name: getUserName(order.allergyConfirmedBy) })
      : t('orders.newAllergyHint');

  return (
    <Page title={order?.drug ?? t('orders.add')} subtitle={resident.name}>
      <ResidentSummary resident={resident} />
      {matches.length > 0 && (
        <Banner
          tone="danger"
          title={describeMatches(matches, order.drug)}
          message={describeConfirmation()}
        />
      )}
      <Form
        fields={fields}
        schema={order ? orderChangeSchema : newOrderSchema}
        initialValues={order ? toFormValues(order) : { startDate: today }}
        toBody={toBody}
        validate={validateInterval}
        submitLabel={t('orders.save')}
        onSubmit={saveOrder}
        onSuccess={closeEditor}
      >
        {({ values }) =>
          order &&
          values.startDate &&
          isScheduleChange(order, toOrderTerms(values), now) && (
            <ChangeStartCard
              resident={resident}
              order={order}
              terms={toOrderTerms(values)}
              startsToday={startsToday}
              onChange={setStartsToday}
            />
          )
        }
      </Form>
      {order && <Button color="danger" icon="ban" label={t('orders.stop')} onPress={stopOrder} />}
      <Text variant="caption">{t('orders.checkLimits')}</Text>
    </Page>
  );
};
