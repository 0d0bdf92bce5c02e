import de from './de.json';
import en from './en.json';
import es from './es.json';
import ko from './ko.json';

/** The i18next resources that the app, the kiosk and the server's pages all use. */
export const SHARED_MESSAGES = { en, de, es, ko };

/** The dotted path of each text in `Messages`, without its plural suffix. */
type MessageKey<Messages> = {
    [Name in keyof Messages & string]: Messages[Name] extends string
        ? Name extends `${infer BaseName}_${'one' | 'other'}`
            ? BaseName
            : Name
        : `${Name}.${MessageKey<Messages[Name]>}`;
}[keyof Messages & string];

/** An i18next `t` over the shared texts and a program's `OwnMessages`. */
export type Translate<OwnMessages = unknown> = (
    key: MessageKey<typeof en & OwnMessages>,
    values?: Record<string, string | number>,
) => string;
