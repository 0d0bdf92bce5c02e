import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { InlineError } from '@/components/feedback/inline-error';
import { Text } from '@/components/primitives/text';
import { describeError } from '@/locale/describe-error';

import { Dialog, type DialogProps } from './dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions' | 'isBusy'> {
    message?: string;
    confirmLabel: string;
    isDestructive?: boolean;
    /** The state of the confirmed action: the dialog shows its progress and its failure. */
    mutation?: { isPending: boolean; error: Error | null; reset: () => void };
    onConfirm: () => void;
}

export const ConfirmDialog: FC<ConfirmDialogProps> = ({
    message,
    confirmLabel,
    isDestructive = false,
    mutation,
    onConfirm,
    onClose,
    children,
    ...dialogProps
}) => {
    const { t } = useTranslation();

    const handleClose = (): void => {
        if (mutation?.error) mutation.reset();
        onClose();
    };

    return (
        <Dialog
            {...dialogProps}
            isBusy={mutation?.isPending}
            onClose={handleClose}
            actions={
                <>
                    <InlineError message={describeError(mutation?.error)} />
                    <Button
                        variant={isDestructive ? 'danger' : 'primary'}
                        label={confirmLabel}
                        isLoading={mutation?.isPending}
                        onPress={onConfirm}
                    />
                    <Button
                        variant="plain"
                        label={t('action.cancel')}
                        disabled={mutation?.isPending}
                        onPress={handleClose}
                    />
                </>
            }
        >
            {message ? <Text tone="muted">{message}</Text> : null}
            {children}
        </Dialog>
    );
};
