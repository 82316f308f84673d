import { checkGeofence } from '../../../domain/attendance/index.js';
import { ApiError } from '../../../domain/index.js';
import { readClock, selectAccountId, selectFacility } from '../../selectors/index.js';
import { generateId } from '../../utilities/index.js';
import { enqueueWork } from '../queue.js';

/** Queues a punch of `kind` in or out. The position is compared here, and is never stored or sent. */
export const recordPunch =
  ({ kind, forgotClockOut }) =>
  async (dispatch, getState, { device }) => {
    const state = getState();
    const at = readClock(state);
    const facility = selectFacility(state);
    const position = facility.locationEnabled ? await device.location.getPosition() : null;
    if (selectAccountId(getState()) !== selectAccountId(state)) {
      throw new ApiError(
        0,
        'punch_interrupted',
        'The account signed out during the location check'
      );
    }

    const inGeofence = checkGeofence(facility, position);
    await dispatch(
      enqueueWork({
        resource: 'time-entries',
        path: `/time-entries/clock-${kind}`,
        body: { id: generateId(), kind, at, inGeofence, forgotClockOut },
        dependencyKey: 'punches',
        label: { key: `clock.punch.${kind}` },
      })
    );
    device.haptics.signalSuccess();
  };
