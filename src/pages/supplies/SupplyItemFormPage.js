import { useTranslation } from 'react-i18next';

import { supplyItemSchema } from '../../../domain/supplies/index.js';
import { useRecord } from '../../hooks/index.js';
import { Form, Page } from '../../widgets/index.js';
import { useRecordEditor } from '../care/index.js';

/** Edits the route's `itemId`, or adds an item when there is none. */
export const SupplyItemFormPage = ({ route }) => {
  const { t } = useTranslation();
  const item = useRecord('supply-items', route.params?.itemId);
  const { identity, saveRecord, closeEditor } = useRecordEditor('supply-items', item);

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

  return (
    <Page title={t(item ? 'supplies.edit' : 'supplies.add')}>
      <Form
        fields={fields}
        schema={supplyItemSchema}
        initialValues={item}
        toBody={values => ({ ...values, ...identity })}
        onSubmit={saveRecord}
        onSuccess={closeEditor}
      />
    </Page>
  );
};
