import { LANGUAGES } from '@solemap/core';
import Languages from 'lucide-react-native/icons/languages';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioRow } from '@/components/layout/radio-row';
import { Sheet } from '@/components/overlays/sheet';
import { setPreference, usePreferenceStore } from '@/stores/preferences';

import { ActionRow } from './action-row';

const OPTIONS = ['system', ...LANGUAGES] as const;

type LanguageOption = (typeof OPTIONS)[number];

export const LanguageRow: FC = () => {
    const { t } = useTranslation('settings');
    const language = usePreferenceStore((preferences) => preferences.language);
    const [isOpen, setIsOpen] = useState(false);

    const getOptionName = (option: LanguageOption): string =>
        option === 'system' ? t('language.system') : t('language.nativeName', { lng: option });

    const selectOption = (option: LanguageOption): void => {
        setPreference('language', option);
        setIsOpen(false);
    };

    return (
        <>
            <ActionRow
                icon={Languages}
                title={t('language.label')}
                description={getOptionName(language)}
                onPress={() => setIsOpen(true)}
            />
            <Sheet isOpen={isOpen} title={t('language.label')} onClose={() => setIsOpen(false)}>
                <View role="radiogroup" aria-label={t('language.label')}>
                    {OPTIONS.map((option) => (
                        <RadioRow
                            key={option}
                            isSelected={option === language}
                            title={getOptionName(option)}
                            onPress={() => selectOption(option)}
                        />
                    ))}
                </View>
            </Sheet>
        </>
    );
};
