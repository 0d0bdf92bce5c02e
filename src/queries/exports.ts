import type { ExportFormat, ExportRequest } from '@solemap/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { createExport } from '@/api/accounts';
import { useFormat } from '@/hooks/use-format';

/** The system browser downloads the file, so an export of any size stays out of the app's memory. */
const downloadExport = async (request: ExportRequest): Promise<void> => {
    const { url } = await createExport({
        ...request,
        // A spreadsheet follows the phone's region, whatever the app's language is.
        decimalSeparator: getLocales()[0].decimalSeparator === ',' ? ',' : '.',
    });
    await Linking.openURL(url);
};

export const useExport = (): UseMutationResult<void, Error, ExportFormat> => {
    const { unit, timeZone } = useFormat();
    return useMutation({
        mutationFn: (format: ExportFormat) => downloadExport({ format, unit, timeZone }),
    });
};
