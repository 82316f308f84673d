import { useTranslation } from 'react-i18next';

import { Page } from '../../widgets/index.js';

export const ChatsPage = () => <Page title={useTranslation().t('tabs.chats')} />;
export const UnreadTile = () => null;
export const chatPages = {};
