import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/layout/tab-screen';

export const SettingsScreen: FC = () => {
    const { t } = useTranslation();
    return <TabScreen title={t('tab.settings')} />;
};
