import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { formatWallTimes, shiftTypeSchema } from '../../../../domain/scheduling/index.js';
import { addRecord, removeRecord, updateRecord } from '../../../actions/index.js';
import { selectShiftTypes } from '../../../selectors/scheduling/index.js';
import {
  Button,
  EmptyState,
  Form,
  Page,
  ResourceLoadState,
  Sheet,
  Table,
  useDialog,
} from '../../../widgets/index.js';

const ShiftTypeSheet = ({ type, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirm } = useDialog();

  const fields = [
    { name: 'name', label: t('common.name') },
    {
      name: 'code',
      label: t('scheduling.types.code'),
      hint: t('scheduling.types.codeHint'),
      inputProps: { autoCapitalize: 'characters', autoCorrect: false },
    },
    { name: 'startTime', type: 'time', label: t('scheduling.start'), isHalfWidth: true },
    { name: 'endTime', type: 'time', label: t('scheduling.end'), isHalfWidth: true },
  ];

  const deleteType = async () => {
    const isConfirmed = await confirm({
      title: t('scheduling.types.deleteQuestion', { name: type.name }),
      message: t('scheduling.types.deleteHint'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(removeRecord('shift-types', type.id));
    onClose();
  };

  return (
    <Sheet
      title={type.name ?? t('scheduling.types.add')}
      subtitle={type.id && t('scheduling.types.editHint')}
      onClose={onClose}
    >
      <Form
        fields={fields}
        schema={shiftTypeSchema}
        initialValues={type}
        onSubmit={body =>
          dispatch(
            type.id ? updateRecord('shift-types', type.id, body) : addRecord('shift-types', body)
          )
        }
        onSuccess={onClose}
      />
      {Boolean(type.id) && (
        <Button color="danger" label={t('common.delete')} onPress={deleteType} />
      )}
    </Sheet>
  );
};

export const ShiftTypesPage = () => {
  const { t } = useTranslation();
  const shiftTypes = useSelector(selectShiftTypes);
  const [editedType, setEditedType] = useState(null);

  const columns = [
    { key: 'name', title: t('common.name'), isStrong: true, render: ({ name }) => name },
    { key: 'code', title: t('scheduling.types.code'), width: 60, render: ({ code }) => code },
    { key: 'times', title: t('common.time'), width: 130, render: formatWallTimes },
  ];

  return (
    <Page
      title={t('scheduling.types.title')}
      footer={
        <Button
          variant="filled"
          icon="plus"
          label={t('scheduling.types.add')}
          onPress={() => setEditedType({})}
        />
      }
    >
      <ResourceLoadState resource="shift-types">
        <Table
          columns={columns}
          rows={shiftTypes}
          onRowPress={setEditedType}
          empty={
            <EmptyState
              icon="sun-moon"
              title={t('scheduling.types.empty')}
              message={t('scheduling.types.emptyHint')}
            />
          }
        />
      </ResourceLoadState>
      {editedType && <ShiftTypeSheet type={editedType} onClose={() => setEditedType(null)} />}
    </Page>
  );
};
