import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/layout/tab-screen';

export const HistoryScreen: FC = () => {
    const { t } = useTranslation();
    return <TabScreen title={t('tab.history')} />;
};
