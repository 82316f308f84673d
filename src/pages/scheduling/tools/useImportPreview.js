import unionBy from 'lodash/unionBy.js';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { sendBulkRequest } from '../../../actions/rotaTools/index.js';

/**
 * Keeps the server's `preview` in step with an import's `body`. The previous preview stays in view
 * while answers are sent, so that a long list of questions keeps its scroll position.
 */
export const useImportPreview = path => {
  const dispatch = useDispatch();
  const [state, setState] = useState({});
  const latestBodyRef = useRef(null);

  const requestPreview = async (body, previousPreview) => {
    latestBodyRef.current = body;
    setState({ body, preview: previousPreview, isPending: true });
    const outcome = await dispatch(sendBulkRequest(`${path}/preview`, body)).then(
      preview => ({ preview }),
      error => ({ error })
    );
    if (latestBodyRef.current === body) setState({ body, ...outcome });
    return outcome;
  };

  return {
    ...state,
    startPreview: body => requestPreview(body),
    refreshPreview: () => requestPreview(state.body, state.preview),
    addAnswers: answers =>
      requestPreview(
        { ...state.body, answers: unionBy(answers, state.body.answers, 'key') },
        state.preview
      ),
  };
};
