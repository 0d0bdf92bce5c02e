import type { Notice } from '../../pages/notice';
import { LINK_LIFETIME_MINUTES as MINUTES } from './service';

export const DEAD_LINK_NOTICE: Notice = {
    en: {
        title: 'This link no longer works',
        reason: `An export link lasts ${MINUTES} minutes, and ends when you sign out.`,
        nextStep: 'Open Settings in the Solemap app and export again.',
    },
    de: {
        title: 'Dieser Link gilt nicht mehr',
        reason: `Ein Export-Link gilt ${MINUTES} Minuten und verfällt, wenn du dich abmeldest.`,
        nextStep: 'Öffne die Einstellungen in der Solemap-App und exportiere noch einmal.',
    },
    es: {
        title: 'Este enlace ya no funciona',
        reason: `Un enlace de exportación dura ${MINUTES} minutos y caduca al cerrar sesión.`,
        nextStep: 'Abre Ajustes en la app Solemap y vuelve a exportar.',
    },
    ko: {
        title: '더 이상 쓸 수 없는 링크예요',
        reason: `내보내기 링크는 ${MINUTES}분이 지나거나 로그아웃하면 만료돼요.`,
        nextStep: 'Solemap 앱의 설정에서 다시 내보내 주세요.',
    },
};
