import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { noteSchema } from '../../../../domain/scheduling/index.js';
import { Button, Form, Sheet, Text } from '../../../widgets/index.js';
import { useRequestSender } from '../requests/useRequestSender.js';
import { useShiftFormats } from '../useShiftFormats.js';

const DropSheet = ({ shift, isSick, title, hint, onClose }) => {
  const { t } = useTranslation();
  const { formatShift } = useShiftFormats();
  const sendShiftRequest = useRequestSender();

  return (
    <Sheet title={title} subtitle={formatShift(shift)} onClose={onClose}>
      <Text>{hint}</Text>
      <Form
        fields={[{ name: 'note', type: 'multiline', label: t('common.note'), optional: true }]}
        schema={noteSchema}
        submitLabel={isSick ? title : t('scheduling.sendRequest')}
        onSubmit={({ note }) =>
          sendShiftRequest({ type: 'drop', shiftId: shift.id, sick: isSick, note })
        }
        onSuccess={onClose}
      />
    </Sheet>
  );
};

/** Opens a sheet that asks to drop `shift` or, with `isSick`, reports its assignee sick. */
export const DropButton = ({ shift, isSick = false, label, hint, ...props }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={label} onPress={() => setIsOpen(true)} {...props} />
      {isOpen && (
        <DropSheet
          shift={shift}
          isSick={isSick}
          title={label}
          hint={hint}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
