import { useMemo, useState } from 'react';

import { getMessageKey } from '../../../selectors/chat/index.js';
import { MessageSheet } from '../messages/MessageSheet.js';
import { PhotoViewer } from '../messages/PhotoViewer.js';

/**
 * Returns the `handlers` of MessageBubble, and the `overlay` that they open. It shows the current
 * copy in `messages`, and closes if that is retracted. `onShowQuoted` must be stable.
 */
export const useMessageOverlays = (messages, { onShowQuoted, onActionDone }) => {
  const [selection, setSelection] = useState(null);
  const message = selection && messages.find(each => getMessageKey(each) === selection.messageKey);

  const handlers = useMemo(() => {
    const createOpener = Component => selected =>
      setSelection({ Component, messageKey: getMessageKey(selected) });
    return {
      onSelect: createOpener(MessageSheet),
      onViewPhoto: createOpener(PhotoViewer),
      onShowQuoted,
    };
  }, [onShowQuoted]);

  const closeOverlay = () => setSelection(null);
  const handleDone = () => {
    closeOverlay();
    onActionDone?.();
  };
  const overlay = message && !message.retractedAt && (
    <selection.Component message={message} onClose={closeOverlay} onDone={handleDone} />
  );
  return { handlers, overlay };
};
