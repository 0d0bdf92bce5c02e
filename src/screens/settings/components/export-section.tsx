import { EXPORT_FORMATS } from '@solemap/core';
import Download from 'lucide-react-native/icons/download';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { showErrorToast } from '@/components/feedback/show-toast';
import { Icon } from '@/components/primitives/icon';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useExport } from '@/queries/exports';

import { ActionRow } from './action-row';
import { Section } from './section';

const FORMAT_ICONS = { csv: FileSpreadsheet, json: FileBraces };

export const ExportSection: FC = () => {
    const { t } = useTranslation('settings');
    const theme = useAppTheme();
    const isOnline = useIsOnline();
    const { mutate, isPending, variables } = useExport();

    return (
        <Section title={t('export.title')} footnote={isOnline ? undefined : t('export.offline')}>
            {EXPORT_FORMATS.map((format) => (
                <ActionRow
                    key={format}
                    disabled={!isOnline}
                    icon={FORMAT_ICONS[format]}
                    title={t(`export.${format}.title`)}
                    description={t(`export.${format}.description`)}
                    trailing={
                        isPending && variables === format ? (
                            <ActivityIndicator aria-hidden color={theme.colors.mutedText} />
                        ) : (
                            <Icon source={Download} tone="muted" />
                        )
                    }
                    onPress={() => {
                        if (!isPending) mutate(format, { onError: showErrorToast });
                    }}
                />
            ))}
        </Section>
    );
};
