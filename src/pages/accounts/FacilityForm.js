import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../domain/index.js';
import { useDevice } from '../../hooks/index.js';
import { Button, Form } from '../../widgets/index.js';

const COORDINATE_DECIMALS = 6;

const TIMEZONE_OPTIONS = moment.tz
  .names()
  .map(value => ({ value, label: value.replaceAll('_', ' ').replaceAll('/', ' / ') }));

const isLocationEnabled = values => values.locationEnabled;

const getLocationFields = t =>
  [
    { name: 'address', label: t('facility.address'), optional: true },
    {
      name: 'geofenceMeters',
      type: 'integer',
      label: t('facility.radius'),
      hint: t('facility.radiusHint'),
    },
    { name: 'lat', type: 'signedDecimal', label: t('facility.latitude'), isHalfWidth: true },
    { name: 'lng', type: 'signedDecimal', label: t('facility.longitude'), isHalfWidth: true },
  ].map(field => ({ ...field, isVisible: isLocationEnabled }));

/** The facility's name, time zone and geofence. `extraFields` follow the time zone. */
export const FacilityForm = ({ extraFields = [], ...props }) => {
  const { t } = useTranslation();
  const { location } = useDevice();

  const fields = [
    { name: 'name', label: t('facility.name') },
    {
      name: 'timezone',
      type: 'select',
      label: t('facility.timezone'),
      hint: t('facility.timezoneHint'),
      options: TIMEZONE_OPTIONS,
    },
    ...extraFields,
    {
      name: 'locationEnabled',
      type: 'switch',
      label: t('facility.location'),
      hint: t('facility.locationHint'),
    },
    ...getLocationFields(t),
  ];

  const fillPosition = async setValue => {
    const position = await location.getPosition();
    if (!position) throw new ApiError(0, 'position_unavailable', 'No permission or no fix');
    setValue('lat', position.lat.toFixed(COORDINATE_DECIMALS));
    setValue('lng', position.lng.toFixed(COORDINATE_DECIMALS));
  };

  return (
    <Form fields={fields} {...props}>
      {({ values, setValue }) =>
        values.locationEnabled && (
          <Button
            icon="locate-fixed"
            label={t('facility.usePosition')}
            onPress={() => fillPosition(setValue)}
          />
        )
      }
    </Form>
  );
};
