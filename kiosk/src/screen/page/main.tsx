import type { Language } from '@solemap/core';
import { type FunctionComponent, render } from 'preact';
import { useEffect, useMemo, useState } from 'preact/hooks';

import { createFormat, FormatContext } from './format';
import { connectToKiosk, useKioskEvent } from './kiosk-events';
import { KioskScreen, StoppedScreen } from './kiosk-screen';

const Page: FunctionComponent = () => {
    const state = useKioskEvent('state');
    // The language outlasts the state, for the screen of a kiosk that has stopped.
    const [language, setLanguage] = useState<Language>();
    if (state && state.language !== language) setLanguage(state.language);
    useEffect(() => {
        if (language) document.documentElement.lang = language;
    }, [language]);
    const unit = state?.pairing?.unit ?? 'kg';
    const format = useMemo(() => language && createFormat(language, unit), [language, unit]);

    if (!format) return null;
    return (
        <FormatContext.Provider value={format}>
            {state ? <KioskScreen state={state} /> : <StoppedScreen />}
        </FormatContext.Provider>
    );
};

render(<Page />, document.body);
connectToKiosk();
