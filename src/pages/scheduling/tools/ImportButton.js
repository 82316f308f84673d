import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { sendBulkRequest } from '../../../actions/rotaTools/index.js';
import { Button, useDialog, useUnsavedInput } from '../../../widgets/index.js';

/** Confirms and sends the import of `previewState`, which is the result of useImportPreview. */
export const ImportButton = ({ path, previewState, describeConfirmation, onImported }) => {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const dispatch = useDispatch();
  const { body, preview, isPending, refreshPreview } = previewState;
  const unsavedRef = useUnsavedInput(Boolean(body.answers));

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
      const result = await dispatch(sendBulkRequest(path, { ...body, digest }));
      unsavedRef.current = false;
      onImported(result);
    } catch (error) {
      if (error.status === 409) refreshPreview();
      throw error;
    }
  };

  const isReady =
    Boolean(preview) &&
    !isPending &&
    preview.counts.added + preview.counts.updated > 0 &&
    preview.questions.every(({ answer }) => answer);

  return (
    <Button
      grow
      variant="filled"
      label={t('import.submit')}
      disabled={!isReady}
      onPress={confirmImport}
    />
  );
};
