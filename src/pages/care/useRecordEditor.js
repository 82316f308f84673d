import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { addRecord, updateRecord } from '../../actions/index.js';
import { useToast } from '../../hooks/index.js';
import { generateId } from '../../utilities/index.js';

/**
 * The write path of a form page that edits `record`, or creates one when it is undefined.
 * `original` is the record when the page opened: sending its version turns a concurrent change
 * into a conflict. `identity` is that version, or the new record's id, for the request body.
 */
export const useRecordEditor = (resource, record) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [original] = useState(record);
  const [newId] = useState(generateId);

  return {
    original,
    identity: original ? { version: original.version } : { id: newId },
    saveRecord: body =>
      dispatch(original ? updateRecord(resource, original.id, body) : addRecord(resource, body)),
    closeEditor: () => {
      showToast(t('common.saved'));
      navigation.goBack();
    },
  };
};
