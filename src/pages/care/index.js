import { useTranslation } from 'react-i18next';

import { Page } from '../../widgets/index.js';

export const ResidentsPage = () => <Page title={useTranslation().t('tabs.residents')} />;
export const CarePlansTile = () => null;
export const UpcomingAppointments = () => null;
export const carePages = {};
