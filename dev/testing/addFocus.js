/** Stores a session of `focusedSec` that starts now, and lets that time pass. */
export async function addFocus({ focus, platform }, focusedSec) {
  const session = await focus.saveSession({
    startedAt: platform.clock.now(),
    focusedSec,
  });
  platform.clock.advance(focusedSec * 1000);
  return session;
}
