import map from 'lodash/map.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import {
  buildEntry,
  canRecordDoses,
  findAllergyMatches,
  listDoseWarnings,
} from '../../../../domain/care/medication/index.js';
import { enqueueWork } from '../../../actions/index.js';
import { useDevice, usePermission, useToast } from '../../../hooks/index.js';
import { readClock, selectSignedInUser, selectTimezone } from '../../../selectors/index.js';
import { generateId } from '../../../utilities/index.js';
import { useDialog } from '../../../widgets/index.js';
import { useMarText } from './useMarText.js';

/**
 * Checks and queues one entry for `dose`, a result of useLiveDose. The `fields` of an entry are
 * `{ result, note, correctsId, recordedAt }`, where `recordedAt` is now by default.
 */
export const useDoseRecorder = ({ order, resident, date, time, entries, orderEntries }) => {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const { haptics } = useDevice();
  const { confirm } = useDialog();
  const { describeMatches } = useMarText();
  const showToast = useToast();
  const user = useSelector(selectSignedInUser);
  const timezone = useSelector(selectTimezone);
  const isNurse = usePermission('doses.review');
  const [id] = useState(generateId);

  const { drug } = order;
  const { allergies } = resident;
  const matches = useMemo(() => findAllergyMatches(allergies, drug), [allergies, drug]);
  const allergyText = describeMatches(matches, drug);
  const canRecord = canRecordDoses(user, order);
  const readNow = () => readClock(getState());

  const prepareEntry = ({ recordedAt = readNow(), ...fields }) => {
    const body = {
      id,
      medOrderId: order.id,
      orderVersion: order.version,
      ...(!order.prn && { date, time }),
      recordedAt,
      ...fields,
    };
    const corrected = entries.find(each => each.id === fields.correctsId);
    const entry = buildEntry({ body, order, corrected, userId: user.id, timezone });
    return { body, entry, warnings: listDoseWarnings({ entry, order, orderEntries }) };
  };

  const confirmAllergy = () =>
    confirm({
      title: t('mar.allergyWarning'),
      message: allergyText,
      confirmLabel: t('mar.giveAnyway'),
      isDestructive: true,
    });

  /** Resolves to false if the person declines the allergy warning. */
  const saveEntry = async fields => {
    const { body, entry, warnings } = prepareEntry(fields);
    const needsConfirmation = body.result === 'given' && Boolean(allergyText);
    if (needsConfirmation && !(isNurse && (await confirmAllergy()))) return false;
    await dispatch(
      enqueueWork({
        resource: 'mar-entries',
        path: '/mar-entries',
        body: {
          ...body,
          explainedWarnings: warnings,
          allergyConfirmed: needsConfirmation,
          confirmedAllergies: map(matches, 'allergy'),
        },
        dependencyKey: entry.doseId,
        label: { key: `mar.queued.${body.result}`, values: { drug, name: resident.name } },
      })
    );
    haptics.signalSuccess();
    showToast(t('mar.saved', { drug }));
    return true;
  };

  return {
    allergyText,
    canRecord,
    canGive: canRecord && (isNurse || !allergyText),
    // The server cannot correct a colleague's entry before it has received it.
    canCorrect: entry => canRecord && (entry.userId === user.id || (isNurse && !entry.isUnsent)),
    /** Whether someone else's entry now stands where the form expected `correctsId`, or none. */
    isSuperseded: correctsId =>
      entries.some(
        entry => entry.status === 'current' && entry.id !== correctsId && entry.id !== id
      ),
    listWarnings: fields => prepareEntry(fields).warnings,
    readNow,
    saveEntry,
  };
};
