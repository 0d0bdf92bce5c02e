import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/query-fallback';
import { StackScreen } from '@/components/layout/stack-screen';
import { useTags } from '@/queries/tags';

import { TagList } from './components/tag-list';

export const TagsScreen: FC = () => {
    const { t } = useTranslation('tags');
    const query = useTags();

    return (
        <StackScreen title={t('title')}>
            {query.data ? <TagList tags={query.data} /> : <QueryFallback query={query} />}
        </StackScreen>
    );
};
