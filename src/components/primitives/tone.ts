/** The theme color of each tone that text and icons can take. */
export const TONE_COLORS = {
    default: 'text',
    muted: 'mutedText',
    accent: 'accentText',
    danger: 'danger',
    inverse: 'background',
    onAccent: 'onAccent',
    onAccentInverse: 'accent',
} as const;

export type Tone = keyof typeof TONE_COLORS;
