import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { pickSpreadsheet } from '../../../actions/rotaTools/index.js';
import { useFormats } from '../../../hooks/index.js';
import { Banner, Button, LoadState, Page, Row, SelectInput } from '../../../widgets/index.js';
import { ImportButton } from './ImportButton.js';
import { ImportPreview } from './ImportPreview.js';
import { useImportPreview } from './useImportPreview.js';

/**
 * The steps that both imports share: choose a file, review the preview, confirm. `children` explain
 * the expected file, `bodyFields` go with every request to `path`, and `ItemsTable` lists the items.
 */
export const ImportPage = ({
  title,
  path,
  bodyFields,
  itemsLabel,
  ItemsTable,
  describeConfirmation,
  onImported,
  children,
}) => {
  const { t } = useTranslation();
  const { formatError } = useFormats();
  const dispatch = useDispatch();
  const [file, setFile] = useState(null);
  const [sheetIndex, setSheetIndex] = useState(0);
  const previewState = useImportPreview(path);
  const { preview, error, startPreview, refreshPreview, addAnswers } = previewState;

  const selectSheet = ({ sheets }, index) => {
    setSheetIndex(index);
    return startPreview({ ...bodyFields, rows: sheets[index].rows });
  };

  const chooseFile = async () => {
    const pickedFile = await dispatch(pickSpreadsheet());
    if (!pickedFile) return;
    // A workbook may start with a cover sheet, which gets a 422 for its missing columns.
    for (const index of pickedFile.sheets.keys()) {
      const outcome = await selectSheet(pickedFile, index);
      if (outcome.error?.status !== 422) break;
    }
    setFile(pickedFile);
  };

  if (!file) {
    const footer = (
      <Button variant="filled" icon="file-up" label={t('import.chooseFile')} onPress={chooseFile} />
    );
    return (
      <Page title={title} footer={footer}>
        {children}
      </Page>
    );
  }

  const sheetField = {
    label: t('import.sheet'),
    options: file.sheets.map(({ name }, index) => ({
      value: index,
      label: t('import.sheetName', { name }),
    })),
  };

  return (
    <Page
      title={title}
      subtitle={file.name}
      scroll={false}
      footer={
        <Row align="stretch">
          <Button grow label={t('rotaTools.startAgain')} onPress={() => setFile(null)} />
          <ImportButton
            path={path}
            previewState={previewState}
            describeConfirmation={describeConfirmation}
            onImported={onImported}
          />
        </Row>
      }
    >
      {file.sheets.length > 1 && (
        <SelectInput
          field={sheetField}
          value={sheetIndex}
          onChange={index => selectSheet(file, index)}
        />
      )}
      {[413, 422].includes(error?.status) ? (
        <Banner tone="danger" message={formatError(error)} />
      ) : (
        <LoadState isLoading={!preview} error={error} retry={refreshPreview}>
          <ImportPreview
            preview={preview}
            itemsLabel={itemsLabel}
            ItemsTable={ItemsTable}
            onAnswer={addAnswers}
          />
        </LoadState>
      )}
    </Page>
  );
};
