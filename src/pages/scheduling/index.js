import { useTranslation } from 'react-i18next';

import { Page } from '../../widgets/index.js';

export const SchedulePage = () => <Page title={useTranslation().t('tabs.schedule')} />;
export const TodayShiftCard = ({ children }) => children;
export const SchedulingNotices = () => null;
export const schedulingPages = {};
