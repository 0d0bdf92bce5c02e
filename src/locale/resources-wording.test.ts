import { type Language, LANGUAGES } from '@solemap/core';
import { createResetMail } from '@solemap/server/modules/accounts/reset-mail';

import getConfig from '../../app.config';
import { FLAG_NOTES } from '../../packages/core/src/analysis/flags';
import { getMessages } from './testing/messages';

// The real module loads argon2's native addon, which React Native's resolver cannot load.
jest.mock('@solemap/server/modules/accounts/password-service', () => ({
    RESET_CODE_LIFETIME_MINUTES: 15,
}));

/** Patterns, separated by white space, that are tested against each lowercase word of a text. */
const FORBIDDEN_WORDS: Record<Language, { diagnostic: string; judging: string }> = {
    en: {
        diagnostic: `diagnos ^treat therap rehab ^cure disease injur disorder syndrome symptom
            patholog ^condition ^pain medic clinic doctor pronat supinat valgus varus collaps
            dysfunction deficien imbalanc asymmetr unstable instab weakness`,
        judging: `^good ^better ^best$ ^bad(ly)?$ ^poor ^wors correct ^(im)?proper(ly)?$ normal
            ^ideal optim perfect excellent excessive improve ^score healthy ^risk danger unsafe
            ^fault ^flaw mistake ^should`,
    },
    de: {
        diagnostic: `diagnos behand therap ^reha heilung krank verletz störung syndrom symptom
            patholog beschwerde schmerz medizin klinisch arzt ärzt pronation supination valgus
            varus kollab dysfunktion defizit dysbalance fehlstellung fehlbelast überlast asymmetr
            instabil schwach schwäch`,
        judging: `^gut(e[mnrs]?)?$ besser ^beste schlecht richtig falsch korrekt korrigier normal
            ideal optim perfekt übermäßig bewertung punktzahl gesund risik gefahr gefährlich
            fehlerhaft ^sollte`,
    },
    es: {
        diagnostic: `diagn[oó]s ^trata terap rehabilit ^cura enferm lesi[oó]n trastorno síndrome
            síntoma patol[oó]g afecci[oó]n dolor m[eé]dic[oa] clínic prona supina ^valgo ^varo
            colaps disfunci déficit desequilibr asim[eé]tr inestab d[eé]bil`,
        judging: `^buen ^bien$ ^mejor ^mal([oa]s?)?$ peor correct correg corrig normal ^ideal
            óptim perfect excelente excesiv puntuaci puntaje saludable riesgo peligr defect
            ^deberías`,
    },
    ko: {
        diagnostic: `진단 치료 재활 질병 질환 부상 장애 증후군 증상 통증 병원 의사 회내 회외 외반 내반
            평발 무너 결함 불균형 비대칭 불안정 약화`,
        judging: `좋 나쁘 나쁜 나빠 잘못 올바 교정 정상 이상적 최적 완벽 훌륭 과도 개선 악화 점수 건강
            위험`,
    },
};

const findForbiddenWords = (text: string, language: Language) => {
    const pattern = new RegExp(
        Object.values(FORBIDDEN_WORDS[language]).join(' ').split(/\s+/).join('|'),
    );
    return text
        .toLowerCase()
        .split(/\P{L}+/u)
        .filter((word) => pattern.test(word));
};

test.each(LANGUAGES)('only the disclaimer has a diagnostic or judging word in %s', (language) => {
    const { subject, text } = createResetMail(
        'lifter@solemap.test',
        { resetCode: 'ABCD2345', isDeletionPending: true },
        language,
    );
    const { ios: permissionTexts } = getConfig().locales![language] as { ios: object };
    const texts = {
        ...getMessages(language),
        ...permissionTexts,
        ...(language === 'en' && FLAG_NOTES),
        resetMail: `${subject} ${text}`,
    };

    const findings = Object.entries(texts)
        .map(([key, value]) => ({ key, words: findForbiddenWords(value, language) }))
        .filter(({ words }) => words.length > 0);

    expect(findings).toEqual([{ key: 'common:disclaimer', words: expect.any(Array) }]);
});
