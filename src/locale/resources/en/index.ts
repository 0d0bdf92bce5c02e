import auth from './auth.json';
import chooseMode from './choose-mode.json';
import coachNote from './coach-note.json';
import common from './common.json';
import compare from './compare.json';
import history from './history.json';
import home from './home.json';
import live from './live.json';
import reports from './reports.json';
import scan from './scan.json';
import setActions from './set-actions.json';
import setDetail from './set-detail.json';
import settings from './settings.json';
import trends from './trends.json';

export const en = {
    auth,
    chooseMode,
    coachNote,
    common,
    compare,
    history,
    home,
    live,
    reports,
    scan,
    setActions,
    setDetail,
    settings,
    trends,
};
