import { getTagKey, type Tag } from '@solemap/core';
import type { FC } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { showToast } from '@/components/feedback/show-toast';
import { TextField } from '@/components/forms/text-field';
import { useMutationForm } from '@/components/forms/use-mutation-form';
import { FormDialog } from '@/components/overlays/form-dialog';
import { useTagNameSchema } from '@/components/tags/use-tag-name-schema';
import { useRenameTag, useTags } from '@/queries/tags';

export const RenameTagDialog: FC<{ tag: Tag; onClose: () => void }> = ({ tag, onClose }) => {
    const { t } = useTranslation('tags');
    const mutation = useRenameTag(tag);
    const { control, errorMessage, submitForm } = useMutationForm({
        schema: z.object({ name: useTagNameSchema() }),
        defaultValues: { name: tag.name },
        mutation,
        onSuccess: ({ id }) => {
            showToast(t(id === tag.id ? 'rename.done' : 'rename.merged'));
            onClose();
        },
    });
    const key = getTagKey(useWatch({ control, name: 'name' }));
    const mergeTarget = useTags().data?.find(
        ({ id, name }) => id !== tag.id && getTagKey(name) === key,
    );

    return (
        <FormDialog
            title={t('rename.title')}
            submitLabel={mergeTarget && t('rename.merge')}
            isSubmitting={mutation.isPending}
            errorMessage={errorMessage}
            onSubmit={submitForm}
            onClose={onClose}
        >
            <TextField
                autoFocus
                control={control}
                name="name"
                label={t('rename.label')}
                hint={mergeTarget && t('rename.mergeHint', { name: mergeTarget.name })}
                autoComplete="off"
                enterKeyHint="done"
                onSubmitEditing={submitForm}
            />
        </FormDialog>
    );
};
