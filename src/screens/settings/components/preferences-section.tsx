import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Tag from 'lucide-react-native/icons/tag';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/buttons/segmented-control';
import { UnitSwitch } from '@/components/buttons/unit-switch';
import { setPreference, THEME_PREFERENCES, usePreferenceStore } from '@/stores/preferences';

import { ActionRow } from './action-row';
import { ControlRow } from './control-row';
import { LanguageRow } from './language-row';
import { Section } from './section';

export const PreferencesSection: FC = () => {
    const { t } = useTranslation(['settings', 'common', 'tags']);
    const theme = usePreferenceStore((preferences) => preferences.theme);

    return (
        <Section title={t('preferences.title')}>
            <ControlRow icon={Dumbbell} title={t('common:unit.label')}>
                <UnitSwitch isOnCard />
            </ControlRow>
            <ControlRow icon={SunMoon} title={t('theme.label')}>
                <SegmentedControl
                    isOnCard
                    label={t('theme.label')}
                    options={THEME_PREFERENCES.map((value) => ({
                        value,
                        label: t(`theme.${value}`),
                    }))}
                    value={theme}
                    onChange={(value) => setPreference('theme', value)}
                />
            </ControlRow>
            <LanguageRow />
            <ActionRow
                icon={Tag}
                title={t('tags:title')}
                description={t('tags:manage.hint')}
                onPress={() => router.navigate('/tags')}
            />
        </Section>
    );
};
