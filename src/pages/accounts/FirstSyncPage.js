import { Page, ResourceLoadState } from '../../widgets/index.js';
import { SignOutButton } from './SignOutButton.js';

/** Shown from sign-in until the person and the facility have been pulled. */
export const FirstSyncPage = () => (
  <Page title="Wardlark">
    <ResourceLoadState resource="users">
      <ResourceLoadState resource="facilities" />
    </ResourceLoadState>
    <SignOutButton variant="plain" />
  </Page>
);
