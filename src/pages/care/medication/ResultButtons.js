import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../../widgets/index.js';

// Given can appear under the row that opened the sheet, where a double tap would press it.
const DOUBLE_TAP_MS = 400;

/** Given records at once through `onGive`. The other buttons open the form with their result. */
export const ResultButtons = ({ isPrn, canGive, onGive, onOpenForm }) => {
  const { t } = useTranslation();
  const [isGivenEnabled, setIsGivenEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsGivenEnabled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const renderFormButton = (result, label = t(`mar.state.${result}`)) => (
    <Button grow label={label} onPress={() => onOpenForm({ result })} />
  );
  return (
    <>
      <Row align="stretch">
        {renderFormButton('refused')}
        {renderFormButton('held')}
        {!isPrn && renderFormButton('missed')}
      </Row>
      {canGive && (
        <Row align="stretch">
          {renderFormButton('given', t('mar.givenWithNote'))}
          <Button
            grow
            variant="filled"
            icon="check"
            label={t('mar.state.given')}
            disabled={!isGivenEnabled}
            onPress={onGive}
          />
        </Row>
      )}
    </>
  );
};
