import { getMadridDay } from '@cercavila/functions/domain';
import { focusManager } from '@tanstack/react-query';
import { createStore } from 'zustand';

const POLL_INTERVAL_MS = 60_000;

/** Returns a store of `{ today }`, the day in Madrid, which follows midnight and app resumes. */
export function createTodayStore({ clock }) {
  const readState = () => ({ today: getMadridDay(clock.now()) });
  const store = createStore(readState);
  const updateState = () => store.setState(readState());

  const timer = setInterval(updateState, POLL_INTERVAL_MS);
  const unsubscribe = focusManager.subscribe(updateState);

  function dispose() {
    clearInterval(timer);
    unsubscribe();
  }
  return { ...store, dispose };
}
