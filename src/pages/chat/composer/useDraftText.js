import debounce from 'lodash/debounce.js';
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { saveDraft } from '../../../actions/chat/index.js';
import { selectDraft, selectDraftKey } from '../../../selectors/chat/index.js';

const SAVE_DELAY_MS = 300;
const MAX_SAVE_DELAY_MS = 2000;

/**
 * The text of a room's draft. Keystrokes stay in local state until a pause, so that typing does not
 * write to storage. `saveText` stores them now.
 */
export const useDraftText = roomId => {
  const { dispatch, getState } = useStore();
  const savedText = useSelector(state => selectDraft(state, roomId).text);
  const isForeground = useSelector(state => state.runtime.isForeground);
  const [unsavedText, setUnsavedText] = useState(null);
  const [scheduleSave] = useState(() => {
    // Read once, because the last save can follow its author's sign-out.
    const draftKey = selectDraftKey(getState(), roomId);
    const storeText = text => {
      dispatch(saveDraft(draftKey, { text }));
      setUnsavedText(current => (current === text ? null : current));
    };
    return debounce(storeText, SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });
  });

  useEffect(() => () => scheduleSave.flush(), [scheduleSave, isForeground]);

  const setText = text => {
    setUnsavedText(text);
    scheduleSave(text);
  };
  return { text: unsavedText ?? savedText, setText, saveText: scheduleSave.flush };
};
