import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/buttons/delete-button';

import { DeleteSetDialog, type SetActionProps } from './delete-set-dialog';

export const DeleteSetButton: FC<SetActionProps> = (props) => {
    const { t } = useTranslation('setActions');

    return (
        <DeleteButton
            label={t('delete.action')}
            renderDialog={(dialogProps) => <DeleteSetDialog {...props} {...dialogProps} />}
        />
    );
};
