import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { hasPermission } from '../../domain/index.js';
import { getFormats } from '../localization/index.js';
import { toastHidden, toastShown } from '../reducers/index.js';
import { selectSignedInUser, selectTimezone } from '../selectors/index.js';

export const usePermission = permission =>
  useSelector(state => hasPermission(selectSignedInUser(state), permission));

export const useFormats = () => {
  const { i18n } = useTranslation();
  return getFormats(i18n.resolvedLanguage, useSelector(selectTimezone));
};

/** Returns `showToast(text)`, for a brief confirmation. Failures belong in a banner or dialog. */
export const useToast = () => {
  const dispatch = useDispatch();
  return text => dispatch(toastShown(text));
};

/** For a sheet or form, over which an earlier "Saved" would read as if it were about this one. */
export const useToastDismissal = () => {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(toastHidden());
  }, [dispatch]);
};
