import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BLOCK_ERRORS, checkAssignment, toSlot } from '../../../../domain/scheduling/index.js';
import { selectSignedInUser, selectFacility } from '../../../selectors/index.js';
import { selectStoredWorkloads } from '../../../selectors/scheduling/index.js';
import { Banner, Button } from '../../../widgets/index.js';
import { Findings } from '../Findings.js';
import { useRequestSender } from '../requests/useRequestSender.js';
import { useShiftFormats } from '../useShiftFormats.js';

/** Asks for the open `shift` below any warnings, or says what blocks the signed-in person. */
export const PickupButton = ({ shift }) => {
  const { t } = useTranslation();
  const { formatError } = useShiftFormats();
  const sendShiftRequest = useRequestSender();
  const facility = useSelector(selectFacility);
  const workload = useSelector(selectStoredWorkloads).get(useSelector(selectSignedInUser).id);
  const check = checkAssignment(workload, toSlot(shift, facility));

  if (check.blocks.length > 0) {
    const message = formatError(BLOCK_ERRORS[check.blocks[0].code]);
    return <Banner tone="neutral" title={t('scheduling.cannotPickUp')} message={message} />;
  }
  return (
    <>
      <Findings check={check} />
      <Button
        variant="filled"
        icon="hand"
        label={t('scheduling.pickUp')}
        onPress={() => sendShiftRequest({ type: 'pickup', shiftId: shift.id })}
      />
    </>
  );
};
