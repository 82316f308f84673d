import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { facilitySchema } from '../../../domain/accounts/index.js';
import { writeRecord } from '../../actions/index.js';
import { selectFacility } from '../../selectors/index.js';
import { Page } from '../../widgets/index.js';
import { FacilityForm } from './FacilityForm.js';

export const FacilityPage = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const facility = useSelector(selectFacility);

  return (
    <Page title={t('facility.title')}>
      <FacilityForm
        schema={facilitySchema}
        initialValues={facility}
        onSubmit={body =>
          dispatch(writeRecord('facilities', { method: 'PATCH', path: '/facility', body }))
        }
        onSuccess={() => navigation.goBack()}
      />
    </Page>
  );
};
