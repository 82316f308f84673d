import { SCREENS } from '../../routes.js';
import { AcceptInvitePage } from './AcceptInvitePage.js';
import { DepartmentsPage } from './DepartmentsPage.js';
import { FacilityPage } from './FacilityPage.js';
import { ForgotPasswordPage } from './ForgotPasswordPage.js';
import { ResetPasswordPage } from './ResetPasswordPage.js';
import { SignInPage } from './SignInPage.js';
import { StaffFormPage } from './StaffFormPage.js';
import { StaffPage } from './StaffPage.js';

export { FacilitySetupPage } from './FacilitySetupPage.js';
export { FirstSyncPage } from './FirstSyncPage.js';
export { getNewPasswordField } from './ServerForm.js';
export { SignOutButton } from './SignOutButton.js';
export { useSignOut } from './useSignOut.js';

export const signedOutPages = {
  [SCREENS.SIGN_IN]: SignInPage,
  [SCREENS.ACCEPT_INVITE]: AcceptInvitePage,
  [SCREENS.FORGOT_PASSWORD]: ForgotPasswordPage,
  [SCREENS.RESET_PASSWORD]: ResetPasswordPage,
};

export const accountPages = {
  [SCREENS.FACILITY]: FacilityPage,
  [SCREENS.DEPARTMENTS]: DepartmentsPage,
  [SCREENS.STAFF]: StaffPage,
  [SCREENS.STAFF_FORM]: StaffFormPage,
};
