import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  newResidentSchema,
  RESIDENT_STATUSES,
  residentChangeSchema,
} from '../../../domain/care/index.js';
import { useRecord } from '../../hooks/index.js';
import { selectDepartments } from '../../selectors/index.js';
import { Form, Page, useDialog } from '../../widgets/index.js';
import { useRecordEditor } from './useRecordEditor.js';

const listFields = (resident, departments, t) => [
  { name: 'name', label: t('common.name'), inputProps: { autoCapitalize: 'words' } },
  { name: 'dob', type: 'date', label: t('residents.dob') },
  { name: 'room', label: t('residents.room') },
  {
    name: 'departmentId',
    type: 'select',
    label: t('common.department'),
    optional: true,
    options: [
      { value: null, label: t('residents.noDepartment') },
      ...departments.map(({ id, name }) => ({ value: id, label: name })),
    ],
  },
  {
    name: 'allergies',
    type: 'textList',
    label: t('residents.allergies'),
    itemLabel: t('residents.allergy'),
    addLabel: t('residents.addAllergy'),
    // Autocorrection can replace one drug name with another.
    inputProps: { autoCorrect: false },
    optional: true,
  },
  {
    name: 'noKnownAllergies',
    type: 'switch',
    label: t('residents.noKnownAllergies'),
    hint: t('residents.noKnownAllergiesHint'),
    isVisible: ({ allergies }) => allergies.every(allergy => allergy.trim() === ''),
  },
  resident && {
    name: 'status',
    type: 'segmented',
    label: t('common.status'),
    hint: resident.status === 'discharged' && t('residents.readmitHint'),
    options: RESIDENT_STATUSES.map(value => ({ value, label: t(`residents.status.${value}`) })),
  },
];

/** Edits, discharges or readmits the route's `residentId`, or adds a resident without one. */
export const ResidentFormPage = ({ route }) => {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const departments = useSelector(selectDepartments);
  const resident = useRecord('residents', route.params?.residentId);
  const { original, identity, saveRecord, closeEditor } = useRecordEditor('residents', resident);

  const confirmDischarge = () =>
    confirm({
      title: t('residents.dischargeTitle', { name: original.name }),
      message: t('residents.dischargeMessage'),
      confirmLabel: t('residents.discharge'),
      isDestructive: true,
    });

  const saveResident = async body => {
    const isDischarge = original?.status === 'active' && body.status === 'discharged';
    if (isDischarge && !(await confirmDischarge())) return false;
    return saveRecord(body);
  };

  return (
    <Page title={t(original ? 'residents.edit' : 'residents.add')} subtitle={original?.name}>
      <Form
        fields={listFields(original, departments, t)}
        schema={original ? residentChangeSchema : newResidentSchema}
        initialValues={original}
        toBody={values => ({ noKnownAllergies: false, ...values, ...identity })}
        onSubmit={saveResident}
        onSuccess={closeEditor}
      />
    </Page>
  );
};
