import type { TrainingSession } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/buttons/delete-button';
import { DeleteSessionDialog } from '@/components/sessions/delete-session-dialog';

export const DeleteSessionButton: FC<{ session: TrainingSession }> = ({ session }) => {
    const { t } = useTranslation('history');

    return (
        <DeleteButton
            label={t('deletion.action')}
            renderDialog={(dialogProps) => (
                <DeleteSessionDialog session={session} {...dialogProps} />
            )}
        />
    );
};
