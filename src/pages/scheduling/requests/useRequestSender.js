import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { addRecord } from '../../../actions/index.js';
import { useToast } from '../../../hooks/index.js';
import { generateId } from '../../../utilities/index.js';

/** Returns a function that sends a new request. A retry keeps the id, so it cannot make two. */
export const useRequestSender = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [id, setId] = useState(generateId);

  return async body => {
    await dispatch(addRecord('shift-requests', { ...body, id }));
    setId(generateId());
    showToast(t(body.sick ? 'scheduling.sickSent' : 'scheduling.requestSent'));
  };
};
