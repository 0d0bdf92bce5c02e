import { joinFacts, type SessionSet } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/feedback/show-toast';
import { useFormat } from '@/hooks/use-format';
import { useUpdateSet } from '@/queries/sets';

import { TagDialog } from './tag-dialog';

interface SetTagsDialogProps {
    set: SessionSet;
    sessionId: string;
    onClose: () => void;
}

/** Edits the tags of a stored set. It is open while it is mounted. */
export const SetTagsDialog: FC<SetTagsDialogProps> = ({ set, sessionId, onClose }) => {
    const { t } = useTranslation('tags');
    const { formatSetTitle } = useFormat();
    const { mutateAsync: updateSet } = useUpdateSet({ sessionId, set });

    return (
        <TagDialog
            title={joinFacts(t('title'), formatSetTitle(set))}
            initialNames={set.tags}
            onSave={(tags) => updateSet({ tags }).then(() => showToast(t('saved')))}
            onClose={onClose}
        />
    );
};
