import { SHARED_MESSAGES } from '@solemap/core';

import appMessages from './common.json';

export const common = { ...SHARED_MESSAGES.en, ...appMessages };

export { default as auth } from './auth.json';
export { default as chooseMode } from './choose-mode.json';
export { default as coachNote } from './coach-note.json';
export { default as compare } from './compare.json';
export { default as focus } from './focus.json';
export { default as history } from './history.json';
export { default as home } from './home.json';
export { default as live } from './live.json';
export { default as liveSet } from './live-set.json';
export { default as reports } from './reports.json';
export { default as scan } from './scan.json';
export { default as setActions } from './set-actions.json';
export { default as setDetail } from './set-detail.json';
export { default as settings } from './settings.json';
export { default as tagComparison } from './tag-comparison.json';
export { default as tags } from './tags.json';
export { default as trends } from './trends.json';
export { default as unconfirmed } from './unconfirmed.json';
