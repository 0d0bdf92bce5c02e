import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { MassField } from '@/components/forms/mass-field';
import { useMassSchemas } from '@/components/forms/use-mass-schemas';
import { FormDialog } from '@/components/overlays/form-dialog';

interface LoadDialogProps {
    loadKg: number;
    onChange: (loadKg: number) => void;
    onClose: () => void;
}

export const LoadDialog: FC<LoadDialogProps> = ({ loadKg, onChange, onClose }) => {
    const { t } = useTranslation('live');
    const { loadSchema } = useMassSchemas();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(z.object({ loadKg: loadSchema })),
        defaultValues: { loadKg: { kg: loadKg } },
    });
    const submitForm = handleSubmit((values) => {
        if (values.loadKg !== loadKg) onChange(values.loadKg);
        onClose();
    });

    return (
        <FormDialog title={t('load.label')} onSubmit={submitForm} onClose={onClose}>
            <MassField
                autoFocus
                control={control}
                name="loadKg"
                kind="load"
                onSubmitEditing={() => void submitForm()}
            />
        </FormDialog>
    );
};
