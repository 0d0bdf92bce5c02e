import { formatNonce, type Language, RESET_CODE_LIFETIME_MINUTES as MINUTES } from '@solemap/core';

import type { Mail } from '../../mailer';
import type { IssuedResetCode } from './password-service';

const TRANSLATIONS = {
    en: {
        subject: 'Your Solemap reset code',
        instruction: 'Enter this code in the Solemap app to choose a new password:',
        validity: `It works once, for ${MINUTES} minutes.`,
        unsolicited: 'If you did not ask for it, ignore this e-mail. Your password stays the same.',
        deletion:
            'Your account is scheduled for deletion, and a new password does not stop that. To keep it, sign in afterward and cancel the deletion.',
    },
    de: {
        subject: 'Dein Solemap-Code zum Zurücksetzen',
        instruction: 'Gib diesen Code in der Solemap-App ein, um ein neues Passwort zu wählen:',
        validity: `Er gilt einmalig für ${MINUTES} Minuten.`,
        unsolicited:
            'Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail. Dein Passwort bleibt gleich.',
        deletion:
            'Dein Konto ist zur Löschung vorgemerkt, und ein neues Passwort ändert daran nichts. Um es zu behalten, melde dich danach an und brich die Löschung ab.',
    },
    es: {
        subject: 'Tu código de restablecimiento de Solemap',
        instruction: 'Introduce este código en la app Solemap para elegir una nueva contraseña:',
        validity: `Sirve una sola vez, durante ${MINUTES} minutos.`,
        unsolicited: 'Si no lo has pedido, ignora este correo. Tu contraseña no cambiará.',
        deletion:
            'Tu cuenta está pendiente de eliminación, y una contraseña nueva no lo impide. Para conservarla, inicia sesión después y cancela la eliminación.',
    },
    ko: {
        subject: 'Solemap 비밀번호 재설정 코드',
        instruction: '새 비밀번호를 설정하려면 Solemap 앱에 이 코드를 입력하세요.',
        validity: `이 코드는 ${MINUTES}분 동안 한 번만 사용할 수 있습니다.`,
        unsolicited: '요청하지 않으셨다면 이 메일을 무시하세요. 비밀번호는 바뀌지 않습니다.',
        deletion:
            '이 계정은 삭제될 예정이며, 비밀번호를 바꿔도 삭제는 취소되지 않습니다. 계정을 유지하려면 로그인한 뒤 삭제를 취소하세요.',
    },
};

export const createResetMail = (
    to: string,
    { resetCode, isDeletionPending }: IssuedResetCode,
    language: Language,
): Mail => {
    const { subject, instruction, validity, unsolicited, deletion } = TRANSLATIONS[language];
    const paragraphs = [instruction, formatNonce(resetCode), `${validity} ${unsolicited}`];
    if (isDeletionPending) paragraphs.push(deletion);
    return { to, subject, text: paragraphs.join('\n\n') };
};
