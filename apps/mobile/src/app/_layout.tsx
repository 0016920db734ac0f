export { AppShell as default } from '../features/shell/app-shell';

/** Keeps the Board beneath a route that a link opens. */
export const unstable_settings = { anchor: 'index' };
