import type { TrainingSession } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteSessionDialog } from '@/components/sessions/delete-session-dialog';
import { DeleteButton } from '@/components/buttons/delete-button';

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
