import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { pickSpreadsheet, sendBulkRequest } from '../../../actions/rotaTools/index.js';
import { useFormats } from '../../../hooks/index.js';
import {
  Banner,
  Button,
  LoadState,
  Page,
  Row,
  SelectInput,
  useDialog,
} from '../../../widgets/index.js';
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
  const { confirm } = useDialog();
  const dispatch = useDispatch();
  const [file, setFile] = useState(null);
  const [sheetIndex, setSheetIndex] = useState(0);
  const { body, preview, error, isPending, startPreview, refreshPreview, addAnswers } =
    useImportPreview(path);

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

  const confirmImport = async () => {
    const { problems, digest } = preview;
    const problemNote =
      problems.length > 0 && t('import.problemsLeftOut', { count: problems.length });
    const isConfirmed = await confirm({
      title: t('import.confirmTitle'),
      message: [...describeConfirmation(preview), problemNote].filter(Boolean).join('\n\n'),
      confirmLabel: t('import.confirm'),
    });
    if (!isConfirmed) return;
    try {
      onImported(await dispatch(sendBulkRequest(path, { ...body, digest })));
    } catch (importError) {
      if (importError.status === 409) refreshPreview();
      throw importError;
    }
  };

  const isReady =
    Boolean(preview) &&
    !isPending &&
    preview.counts.added + preview.counts.updated > 0 &&
    preview.questions.every(({ answer }) => answer);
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
          <Button
            grow
            variant="filled"
            label={t('import.submit')}
            disabled={!isReady}
            onPress={confirmImport}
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
