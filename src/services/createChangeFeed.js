import EventEmitter from 'eventemitter3';

/**
 * Announces committed changes. React Query refetches every query whose key
 * starts with `topic`, and sync uploads after a change with source 'local'.
 */
export function createChangeFeed() {
  const emitter = new EventEmitter();

  return {
    publish(topic, { source = 'local', ...details } = {}) {
      emitter.emit('change', { topic, source, ...details });
    },

    subscribe(listener) {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },
  };
}
