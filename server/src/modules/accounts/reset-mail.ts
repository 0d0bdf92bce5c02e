import { formatNonce, RESET_CODE_LIFETIME_MINUTES as MINUTES } from '@solemap/core';

import type { Mail } from '../../mailer';

const TRANSLATIONS = {
    en: {
        subject: 'Your Solemap reset code',
        instruction: 'Enter this code in the Solemap app to choose a new password:',
        validity: `It works once, for ${MINUTES} minutes.`,
        unsolicited: 'If you did not ask for it, ignore this e-mail. Your password stays the same.',
    },
    de: {
        subject: 'Dein Solemap-Code zum Zurücksetzen',
        instruction: 'Gib diesen Code in der Solemap-App ein, um ein neues Passwort zu wählen:',
        validity: `Er gilt einmalig für ${MINUTES} Minuten.`,
        unsolicited:
            'Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail. Dein Passwort bleibt gleich.',
    },
    es: {
        subject: 'Tu código de restablecimiento de Solemap',
        instruction: 'Introduce este código en la app Solemap para elegir una nueva contraseña:',
        validity: `Sirve una sola vez, durante ${MINUTES} minutos.`,
        unsolicited: 'Si no lo has pedido, ignora este correo. Tu contraseña no cambiará.',
    },
    ko: {
        subject: 'Solemap 비밀번호 재설정 코드',
        instruction: '새 비밀번호를 설정하려면 Solemap 앱에 이 코드를 입력하세요.',
        validity: `이 코드는 ${MINUTES}분 동안 한 번만 사용할 수 있습니다.`,
        unsolicited: '요청하지 않으셨다면 이 메일을 무시하세요. 비밀번호는 바뀌지 않습니다.',
    },
};

type Language = keyof typeof TRANSLATIONS;

const isLanguage = (tag: string): tag is Language => Object.hasOwn(TRANSLATIONS, tag);

const negotiateLanguage = (acceptLanguage: string): Language =>
    acceptLanguage
        .toLowerCase()
        .split(',')
        .map((range) => ({
            tag: /[a-z]+/.exec(range)?.[0] ?? '',
            quality: Number(/;\s*q=([\d.]+)/.exec(range)?.[1] ?? 1),
        }))
        .filter(({ quality }) => quality > 0)
        .sort((first, second) => second.quality - first.quality)
        .map(({ tag }) => tag)
        .find(isLanguage) ?? 'en';

export const createResetMail = (to: string, resetCode: string, acceptLanguage = ''): Mail => {
    const { subject, instruction, validity, unsolicited } =
        TRANSLATIONS[negotiateLanguage(acceptLanguage)];
    const paragraphs = [instruction, formatNonce(resetCode), `${validity} ${unsolicited}`];
    return { to, subject, text: paragraphs.join('\n\n') };
};
