import de from './de.json';
import en from './en.json';
import es from './es.json';
import ko from './ko.json';

export const SCREEN_MESSAGES = { en, de, es, ko };
