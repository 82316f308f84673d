import difference from 'lodash/difference.js';

import { i18n } from '../localization/index.js';
import { recordsWritten } from '../reducers/index.js';
import { SCREENS } from '../routes.js';
import { selectIsLoaded } from '../selectors/index.js';
import { selectShiftIdsToCover } from '../selectors/scheduling/index.js';

const getNotificationId = shiftId => `cover-${shiftId}`;

// A lock screen is public, so the text has neither the person nor the reason.
const createNotification = shiftId => ({
  id: getNotificationId(shiftId),
  channel: 'urgent',
  title: i18n.t('scheduling.coverNotification.title'),
  body: i18n.t('scheduling.coverNotification.body'),
  target: { screen: SCREENS.SHIFT_COVER, params: { shiftId } },
});

/** Notifies a manager of each new sickness report, and dismisses that once it is decided. */
export const startSickReportNotifications = ({ getState, listen, device: { notifications } }) => {
  listen({
    predicate: (action, state, previousState) =>
      selectIsLoaded(previousState, 'shift-requests') &&
      selectIsLoaded(previousState, 'users') &&
      selectShiftIdsToCover(state) !== selectShiftIdsToCover(previousState),
    effect: (action, { getOriginalState }) => {
      const shiftIds = selectShiftIdsToCover(getState());
      const previousIds = selectShiftIdsToCover(getOriginalState());
      // A report that this phone has just recorded needs no notification.
      const newIds = recordsWritten.match(action) ? [] : difference(shiftIds, previousIds);
      return Promise.all([
        ...newIds.map(id => notifications.show(createNotification(id))),
        ...difference(previousIds, shiftIds).map(id =>
          notifications.dismiss(getNotificationId(id))
        ),
      ]);
    },
  });
};
