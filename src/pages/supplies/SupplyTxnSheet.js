import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { defineObject } from '../../../domain/index.js';
import { defineQuantity } from '../../../domain/supplies/index.js';
import { recordSupplyTxn } from '../../actions/supplies/index.js';
import { useFormats, useToast } from '../../hooks/index.js';
import { generateId } from '../../utilities/index.js';
import { Form, Sheet } from '../../widgets/index.js';

const MOVEMENT_SCHEMA = defineObject({ quantity: defineQuantity(1) });
const COUNT_SCHEMA = defineObject({ quantity: defineQuantity(0) });

const toTxnFields = (reason, quantity, { onHand, lastTxnId }) =>
  reason === 'adjust'
    ? { delta: quantity - onHand, counted: quantity, shown: onHand, shownTxnId: lastTxnId }
    : { delta: reason === 'use' ? -quantity : quantity };

/** Records a use, a receipt or a count of `item`. */
export const SupplyTxnSheet = ({ item, reason, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { formatNumber } = useFormats();
  const [id] = useState(generateId);
  const [itemAtCountStart, setItemAtCountStart] = useState(item);

  const saveTxn = ({ quantity }) => {
    const txn = { id, reason, ...toTxnFields(reason, quantity, itemAtCountStart) };
    // If stock has moved, this attempt is rejected and the recount starts now.
    setItemAtCountStart(item);
    return dispatch(recordSupplyTxn(item, txn));
  };

  const handleSuccess = () => {
    showToast(t('common.saved'));
    onClose();
  };

  const quantityField = {
    name: 'quantity',
    type: 'integer',
    label: t(`supplies.quantity.${reason}`),
    hint: t('supplies.quantityHint', { unit: item.unit, quantity: formatNumber(item.onHand) }),
    submitsOnEnter: true,
    inputProps: { autoFocus: true },
  };

  return (
    <Sheet title={t(`supplies.action.${reason}`)} subtitle={item.name} onClose={onClose}>
      <Form
        fields={[quantityField]}
        schema={reason === 'adjust' ? COUNT_SCHEMA : MOVEMENT_SCHEMA}
        onSubmit={saveTxn}
        onSuccess={handleSuccess}
      />
    </Sheet>
  );
};
