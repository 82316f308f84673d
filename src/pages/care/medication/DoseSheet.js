import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../utilities/index.js';
import { Banner, Sheet } from '../../../widgets/index.js';
import { ResidentSummary } from '../ResidentSummary.js';
import { DoseFacts } from './DoseFacts.js';
import { DoseForm } from './DoseForm.js';
import { DoseWarnings } from './DoseWarnings.js';
import { EntryCard } from './EntryCard.js';
import { ResultButtons } from './ResultButtons.js';
import { StaleRecordsBanner } from '../StaleRecordsBanner.js';
import { useDoseRecorder } from './useDoseRecorder.js';
import { useLiveDose } from './useLiveDose.js';

// A number that wraps away from its unit reads as part of the drug's name.
const formatAmount = amount => amount.replace(/(\d) /g, '$1\u00a0');

/** Shows one dose with its records, and records, corrects or reviews it. */
export const DoseSheet = ({ openedDose, onClose }) => {
  const { t } = useTranslation();
  const dose = useLiveDose(openedDose);
  const recorder = useDoseRecorder(dose);
  const [formFields, setFormFields] = useState(null);

  const { order, resident, entry, entries } = dose;
  const isUnrecorded = order.prn ? entries.length === 0 : !entry;
  const showsButtons = isUnrecorded && recorder.canRecord && !formFields;

  // A missed or away dose may have been given earlier, so its form asks for the time.
  const recordGiven = async () => {
    const fields = { result: 'given' };
    const isOnTime = order.prn || dose.result === 'due';
    if (!isOnTime || recorder.listWarnings(fields).length > 0) setFormFields(fields);
    else if (await recorder.saveEntry(fields)) onClose();
  };

  const openCorrection = () =>
    setFormFields({ result: entry.result, recordedAt: entry.recordedAt, correctsId: entry.id });

  return (
    <Sheet
      title={joinDetails(order.drug, formatAmount((entry ?? dose.terms).dose))}
      subtitle={joinDetails((entry ?? dose.terms).route, resident.name)}
      onClose={onClose}
      footer={
        showsButtons && (
          <ResultButtons
            isPrn={order.prn}
            canGive={recorder.canGive}
            onGive={recordGiven}
            onOpenForm={setFormFields}
          />
        )
      }
    >
      <ResidentSummary resident={resident} />
      {Boolean(recorder.allergyText) && (
        <Banner
          tone="danger"
          title={t(
            recorder.canRecord && !recorder.canGive ? 'mar.allergyNeedsNurse' : 'mar.allergyWarning'
          )}
          message={recorder.allergyText}
        />
      )}
      <StaleRecordsBanner />
      {showsButtons && (
        <DoseWarnings dose={dose} warnings={recorder.listWarnings({ result: 'given' })} />
      )}
      <DoseFacts dose={dose} isSigning={recorder.canRecord} />
      {entries.map(each => (
        <EntryCard
          key={each.id}
          entry={each}
          isCorrecting={Boolean(formFields)}
          onCorrect={each === entry && recorder.canCorrect(entry) ? openCorrection : null}
        />
      ))}
      {formFields && (
        <DoseForm dose={dose} recorder={recorder} initialFields={formFields} onSaved={onClose} />
      )}
      {isUnrecorded && !recorder.canRecord && <Banner tone="neutral" message={t('mar.readOnly')} />}
    </Sheet>
  );
};
