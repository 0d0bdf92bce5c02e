import { LANGUAGES } from '@solemap/core';
import Languages from 'lucide-react-native/icons/languages';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { setPreference, usePreferenceStore } from '@/stores/preferences';

import { ChoiceRow } from './choice-row';

const OPTIONS = ['system', ...LANGUAGES] as const;

export const LanguageRow: FC = () => {
    const { t } = useTranslation('settings');
    const language = usePreferenceStore((preferences) => preferences.language);

    return (
        <ChoiceRow
            icon={Languages}
            title={t('language.label')}
            options={OPTIONS}
            value={language}
            getOptionName={(option) =>
                option === 'system'
                    ? t('language.system')
                    : t('language.nativeName', { lng: option })
            }
            onChange={(option) => setPreference('language', option)}
        />
    );
};
