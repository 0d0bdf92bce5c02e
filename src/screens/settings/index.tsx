import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/layout/tab-screen';

import { AboutSection } from './components/about-section';
import { AccountSection } from './components/account-section';
import { ExportSection } from './components/export-section';
import { FeedbackSection } from './components/feedback-section';
import { PreferencesSection } from './components/preferences-section';
import { ProfileCard } from './components/profile-card';

export const SettingsScreen: FC = () => {
    const { t } = useTranslation();
    return (
        <TabScreen title={t('tab.settings')}>
            <ProfileCard />
            <PreferencesSection />
            <FeedbackSection />
            <ExportSection />
            <AccountSection />
            <AboutSection />
        </TabScreen>
    );
};
