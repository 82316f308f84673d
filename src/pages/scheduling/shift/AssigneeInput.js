import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Icon, PickerButton, Sheet } from '../../../widgets/index.js';
import { useAssigneeCheck } from '../candidates.js';
import { Findings } from '../Findings.js';
import { useShiftFormats } from '../useShiftFormats.js';
import { CandidateList } from './CandidateList.js';

/** A Form input. Its field has `getShift(values)`, which is null until the times are complete. */
export const AssigneeInput = ({ field, value, onChange, hasError }) => {
  const { t } = useTranslation();
  const { getUserName, formatShift } = useShiftFormats();
  const [isOpen, setIsOpen] = useState(false);
  const shift = field.getShift(field.values);
  const check = useAssigneeCheck(shift);

  const handleSelect = userId => {
    onChange(userId);
    setIsOpen(false);
  };

  const getRowProps = ({ userId }) => ({
    role: 'radio',
    'aria-checked': userId === value,
    leading: (
      <Icon
        name={userId === value ? 'circle-dot' : 'circle'}
        color={userId === value ? 'accent' : 'softText'}
      />
    ),
    onPress: () => handleSelect(userId),
  });

  return (
    <>
      <PickerButton
        label={field.label}
        text={getUserName(value)}
        placeholder={t('scheduling.openShift')}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      <Findings check={check} />
      {isOpen && (
        <Sheet
          title={field.label}
          subtitle={shift && formatShift(shift)}
          scroll={!shift}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('scheduling.leaveOpen')} onPress={() => handleSelect(null)} />}
        >
          {shift ? (
            <CandidateList shift={shift} getRowProps={getRowProps} />
          ) : (
            <Banner tone="neutral" message={t('scheduling.timesFirst')} />
          )}
        </Sheet>
      )}
    </>
  );
};
