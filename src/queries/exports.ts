import type { ExportFormat } from '@solemap/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { createExport } from '@/api/accounts';

/** The system browser downloads the file, so an export of any size stays out of the app's memory. */
const downloadExport = async (format: ExportFormat): Promise<void> => {
    const { url } = await createExport(format);
    await Linking.openURL(url);
};

export const useExport = (): UseMutationResult<void, Error, ExportFormat> =>
    useMutation({ mutationFn: downloadExport });
