import pull from 'lodash/pull';

const handlers: (() => void)[] = [];

// On the window and on release, so that an open dialog, which stops the event, goes first.
window.addEventListener('keyup', (event) => event.key === 'Escape' && handlers.at(-1)?.());

export function onBackButton(handler: () => void): () => void {
  handlers.push(handler);
  return () => void pull(handlers, handler);
}
