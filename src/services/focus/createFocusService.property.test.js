import fc from 'fast-check';
import { createTestPlatform } from '../../../dev/createTestPlatform';
import { createServices } from '../createServices';

const MINUTE_MS = 60_000;

const optionsArbitrary = fc.oneof(
  fc.record({
    mode: fc.constant('countdown'),
    durationMin: fc.integer({ min: 1, max: 60 }),
  }),
  fc.constant({ mode: 'stopwatch' }),
  fc.record({
    mode: fc.constant('pomodoro'),
    pomodoro: fc.record({
      workMin: fc.integer({ min: 5, max: 10 }),
      shortMin: fc.integer({ min: 1, max: 8 }),
      longMin: fc.integer({ min: 5, max: 10 }),
      rounds: fc.integer({ min: 2, max: 4 }),
    }),
  }),
);

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    ...['advance', 'advance', 'kill', 'setClockBack'],
    ...['pause', 'resume', 'resume', 'skipBreak'],
  ),
  durationMs: fc.integer({ min: 1, max: 12 * MINUTE_MS }),
});

function listModelPhases({ mode, durationMin = Infinity, pomodoro }) {
  if (mode !== 'pomodoro') {
    return [{ isWork: true, remainingMs: durationMin * MINUTE_MS }];
  }
  const { workMin, shortMin, longMin, rounds } = pomodoro;
  return [...Array(rounds - 1).fill(shortMin), longMin].flatMap(breakMin => [
    { isWork: true, remainingMs: workMin * MINUTE_MS },
    { isWork: false, remainingMs: breakMin * MINUTE_MS },
  ]);
}

/** A reference timer that counts elapsed time and knows no wall clock. */
function createModel(options) {
  const phases = listModelPhases(options);
  let isPaused = false;
  let focusedMs = 0;

  function advance(durationMs) {
    let unspentMs = isPaused ? 0 : durationMs;
    while (unspentMs > 0 && phases.length > 0) {
      const spentMs = Math.min(unspentMs, phases[0].remainingMs);
      unspentMs -= spentMs;
      focusedMs += phases[0].isWork ? spentMs : 0;
      phases[0].remainingMs -= spentMs;
      if (phases[0].remainingMs === 0) {
        phases.shift();
      }
    }
  }

  return {
    advance,
    kill: advance,
    setClockBack() {},
    pause: () => (isPaused = true),
    resume: () => (isPaused = false),
    skipBreak: () => phases[0]?.isWork === false && phases.shift(),
    isOver: () => phases.length === 0,
    getFocusedSec: () => Math.floor(focusedMs / 1000),
  };
}

/** Returns the services that run after the step. */
async function applyStep(services, { type, durationMs }) {
  const { platform, focus } = services;
  if (type === 'kill') {
    await services.dispose();
    platform.clock.advance(durationMs);
    return createServices(platform);
  }
  if (type === 'advance' || type === 'setClockBack') {
    platform.clock.advance(type === 'advance' ? durationMs : -durationMs);
    await focus.refresh();
  } else {
    await focus[type]();
  }
  return services;
}

async function checkSequence(options, steps) {
  const platform = await createTestPlatform();
  // Sequences cross midnight, the month's end and the end of daylight saving.
  platform.clock.set('2026-10-31T23:45');
  const model = createModel(options);
  let services = await createServices(platform);

  try {
    await services.focus.start(options);
    const { id } = services.focus.getActiveSession();
    for (const step of steps) {
      services = await applyStep(services, step);
      model[step.type](step.durationMs);
      const progress = services.focus.getProgress();
      expect(progress?.focusedSec).toBe(
        model.isOver() ? undefined : model.getFocusedSec(),
      );
      expect(platform.timerNotification.getShown() === null).toBe(
        model.isOver(),
      );
    }
    await services.focus.stop();

    const focusedSec = model.getFocusedSec();
    const session = await services.focus.getSession(id);
    expect(session).toMatchObject({
      focusedSec,
      state: focusedSec < 60 ? 'abandoned' : 'completed',
    });
    expect(session.endedAt).toBeGreaterThanOrEqual(session.startedAt);
    expect(platform.notifications.listScheduled()).toEqual([]);
    const { bars, totalMin } = await services.stats.getStats('week');
    expect(totalMin).toBe(Math.floor(focusedSec / 60));
    expect(bars.reduce((sum, bar) => sum + bar.focusedMin, 0)).toBe(totalMin);
  } finally {
    await services.dispose();
  }
}

test('matches a reference timer for any pause, skip, kill and clock sequence', async () => {
  await fc.assert(
    fc.asyncProperty(
      optionsArbitrary,
      fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
      checkSequence,
    ),
    { seed: 4, numRuns: 100 },
  );
});
