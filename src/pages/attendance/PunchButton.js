import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { findLatestEntry, isOverdueEntry } from '../../../domain/attendance/index.js';
import { getElapsedMinutes } from '../../../domain/index.js';
import { recordPunch } from '../../actions/attendance/index.js';
import { useFormats, useToast } from '../../hooks/index.js';
import { selectOpenEntry, selectOwnEntries } from '../../selectors/attendance/index.js';
import { selectNow } from '../../selectors/index.js';
import { Banner, Button, useDialog } from '../../widgets/index.js';

/** Returns `savePunch(punch, confirmation)`. With a dialog's `confirmation` text, it asks first. */
export const useSavePunch = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { confirm } = useDialog();

  return async (punch, confirmation = null) => {
    const confirmLabel = t(`clock.action.${punch.kind}`);
    if (confirmation && !(await confirm({ ...confirmation, confirmLabel }))) return;
    await dispatch(recordPunch(punch));
    showToast(t(`clock.saved.${punch.kind}`));
  };
};

/** Clocks in or out with one tap. After a forgotten clock-out, it says so and clocks in. */
export const PunchButton = () => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const savePunch = useSavePunch();
  const now = useSelector(selectNow);
  const entries = useSelector(selectOwnEntries);
  const openEntry = useSelector(selectOpenEntry);
  const isOverdue = isOverdueEntry(openEntry, now);
  const kind = openEntry && !isOverdue ? 'out' : 'in';

  // The second press of a double tap would otherwise undo the first.
  const handlePress = () => {
    const latest = findLatestEntry(entries, now);
    const isRepeat = latest && getElapsedMinutes(latest.clockOut ?? latest.clockIn, now) < 1;
    const confirmation = { title: t(`clock.confirm.${kind}`), message: t('clock.repeatMessage') };
    return savePunch({ kind }, isRepeat && confirmation);
  };

  return (
    <>
      {isOverdue && (
        <Banner
          tone="caution"
          title={t('clock.forgotTitle')}
          message={t('clock.forgotMessage', { at: formatDateTime(openEntry.clockIn) })}
        />
      )}
      <Button
        variant="filled"
        icon="clock"
        label={t(`clock.action.${kind}`)}
        onPress={handlePress}
      />
    </>
  );
};
