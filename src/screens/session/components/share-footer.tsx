import { useNavigation } from 'expo-router';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';

import { Button } from '@/components/buttons/button';
import { InlineError } from '@/components/feedback/inline-error';
import { OfflineHint } from '@/components/feedback/offline-hint';
import { showErrorToast } from '@/components/feedback/show-toast';
import { ScreenFooter } from '@/components/layout/screen';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/locale/describe-error';
import { guardLastTouch } from '@/navigation/double-tap-guard';
import { useCreateShareLink } from '@/queries/share-links';

export const ShareFooter: FC<{ sessionId: string }> = ({ sessionId }) => {
    const { t } = useTranslation('history');
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const { mutate, isPending, error } = useCreateShareLink(sessionId);

    const openShareSheet = (url: string): void => {
        if (!navigation.isFocused()) return;
        guardLastTouch();
        // Android drops `url`, and iOS shares `url` and `message` as two items. The result is not
        // awaited: on iOS it never settles if the user cancels inside the chosen app.
        Share.share(Platform.OS === 'android' ? { message: url } : { url }).catch(showErrorToast);
    };

    return (
        <ScreenFooter>
            {isOnline ? <InlineError message={describeError(error)} /> : null}
            <Button
                label={t('sharing.action')}
                isLoading={isPending}
                disabled={!isOnline}
                onPress={() => mutate(undefined, { onSuccess: openShareSheet })}
            />
            <OfflineHint />
        </ScreenFooter>
    );
};
