import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { supplyItemSchema } from '../../../domain/supplies/index.js';
import { createRecord, updateRecord } from '../../actions/index.js';
import { useRecord, useToast } from '../../hooks/index.js';
import { generateId } from '../../utilities/index.js';
import { Form, Page } from '../../widgets/index.js';

/** Edits the route's `itemId`, or adds an item when there is none. */
export const SupplyItemFormPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const item = useRecord('supply-items', route.params?.itemId);
  const [newId] = useState(generateId);

  const fields = [
    { name: 'name', label: t('common.name') },
    {
      name: 'unit',
      label: t('supplies.unit'),
      hint: t('supplies.unitHint'),
      inputProps: { autoCapitalize: 'none' },
    },
    {
      name: 'reorderLevel',
      type: 'integer',
      label: t('supplies.reorderLevel'),
      hint: t('supplies.reorderHint'),
    },
    !item && {
      name: 'openingStock',
      type: 'integer',
      label: t('supplies.openingStock'),
      optional: true,
    },
  ];

  const saveItem = body =>
    dispatch(
      item
        ? updateRecord('supply-items', item.id, body)
        : createRecord('supply-items', { ...body, id: newId })
    );

  const handleSuccess = () => {
    showToast(t('common.saved'));
    navigation.goBack();
  };

  return (
    <Page title={t(item ? 'supplies.edit' : 'supplies.add')}>
      <Form
        fields={fields}
        schema={supplyItemSchema}
        initialValues={item}
        onSubmit={saveItem}
        onSuccess={handleSuccess}
      />
    </Page>
  );
};
