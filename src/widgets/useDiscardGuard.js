import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from './contexts.js';

/** For Page and Sheet: the value of UnsavedInputContext, and the question asked before closing. */
export const useDiscardGuard = () => {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const [unsavedRefs] = useState(() => new Set());

  return useMemo(
    () => ({
      unsavedRefs,
      hasUnsavedInput: () => [...unsavedRefs].some(ref => ref.current),
      confirmDiscard: () =>
        confirm({
          title: t('form.discardTitle'),
          message: t('form.discardMessage'),
          confirmLabel: t('common.discard'),
          cancelLabel: t('form.keepEditing'),
          isDestructive: true,
        }),
    }),
    [t, confirm, unsavedRefs]
  );
};
