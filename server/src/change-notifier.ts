import { EventEmitter } from 'node:events';

/** Tells long polls that a user's workout may have changed. A lost signal only delays a poll. */
export interface ChangeNotifier {
    /** Call it after the change is committed. */
    publishChange(userId: string): void;
    /** Returns the function that unsubscribes `listener`. */
    subscribeToChanges(userId: string, listener: () => void): () => void;
}

interface LocalChangeNotifier extends ChangeNotifier {
    publishToAll(): void;
}

/** Reaches the subscribers of this process only. */
export const createLocalChangeNotifier = (): LocalChangeNotifier => {
    const emitter = new EventEmitter().setMaxListeners(0);
    return {
        publishChange: (userId) => emitter.emit(userId),
        publishToAll: () => emitter.eventNames().forEach((userId) => emitter.emit(userId)),
        subscribeToChanges: (userId, listener) => {
            emitter.on(userId, listener);
            return () => emitter.off(userId, listener);
        },
    };
};
