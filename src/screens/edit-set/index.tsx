import { useLocalSearchParams } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFallback } from '@/components/feedback/query-fallback';
import { StackFrame } from '@/components/layout/stack-screen';
import { useSet } from '@/queries/sets';

import { EditSetForm } from './components/edit-set-form';

export const EditSetScreen: FC = () => {
    const { t } = useTranslation('setActions');
    const { id } = useLocalSearchParams<{ id: string }>();
    const setQuery = useSet(id);
    const { data: set } = setQuery;

    return (
        <StackFrame title={t('edit.title')}>
            {set ? <EditSetForm summary={set} /> : <ScreenFallback query={setQuery} />}
        </StackFrame>
    );
};
