import inter400Url from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import inter500Url from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import inter600Url from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import inter700Url from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import inter800Url from '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf';
import { enableScreens } from 'react-native-screens';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const FONT_URLS = {
    400: inter400Url,
    500: inter500Url,
    600: inter600Url,
    700: inter700Url,
    800: inter800Url,
};

/** Provides what a phone has natively: the Inter family, a share sheet and a QR decoder. */
export const prepareBrowser = (): void => {
    // As on a phone, a tab that is not selected leaves the layout and the focus order.
    enableScreens();

    for (const [weight, url] of Object.entries(FONT_URLS)) {
        document.fonts.add(new FontFace('Inter', `url("${url}")`, { weight }));
    }

    // Many desktop browsers have no share sheet. One that has rejects on a dismissal; a phone does not.
    const openShareSheet = navigator.share?.bind(navigator);
    navigator.share = async (data): Promise<void> => {
        if (openShareSheet) await openShareSheet(data).catch(() => {});
        else window.prompt('Copy this link:', data?.url);
    };

    // expo-camera downloads a decoder from a CDN unless the BarcodeDetector global exists.
    void import('barcode-detector/ponyfill').then(({ BarcodeDetector, prepareZXingModule }) => {
        prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
        Object.assign(globalThis, { BarcodeDetector });
    });
};

/** A page cannot open the browser's settings, so this says where they are. */
export const openBrowserSettings = async (): Promise<void> =>
    window.alert('Allow the camera in the site settings, next to the address bar.');
