import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { facilitySetupSchema } from '../../../domain/accounts/index.js';
import { writeRecord } from '../../actions/index.js';
import { selectFacility } from '../../selectors/index.js';
import { Page, Text } from '../../widgets/index.js';
import { FacilityForm } from './FacilityForm.js';
import { SignOutButton } from './SignOutButton.js';

export const FacilitySetupPage = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const facility = useSelector(selectFacility);
  const departmentsField = {
    name: 'departmentNames',
    type: 'textList',
    label: t('departments.title'),
    itemLabel: t('common.department'),
    addLabel: t('departments.addAnother'),
    optional: true,
  };

  return (
    <Page title={t('facility.setup')}>
      <Text color="softText">{t('facility.setupIntro')}</Text>
      <FacilityForm
        extraFields={[departmentsField]}
        schema={facilitySetupSchema}
        initialValues={{ ...facility, timezone: moment.tz.guess() }}
        submitLabel={t('facility.finishSetup')}
        onSubmit={body => dispatch(writeRecord('facilities', { path: '/facility/setup', body }))}
      />
      <SignOutButton variant="plain" />
    </Page>
  );
};
