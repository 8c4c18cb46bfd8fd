import { formatClock } from '../../src/localization/formatDuration';
import { Action, Section } from './controls';

function describeTimer({ title, body, chronometer }, nowMs) {
  if (!chronometer) {
    return `${title} · ${body}`;
  }
  const sign = chronometer.direction === 'down' ? 1 : -1;
  const clockSec = Math.round(
    (sign * (chronometer.timestampMs - nowMs)) / 1000,
  );
  return `${title} · ${formatClock(Math.max(0, clockSec))} · ${body}`;
}

/** The lock screen. Its buttons also work while the app is killed. */
export function NotificationSection({ device }) {
  const { clock, notifications, timerNotification } = device.platform;
  const timer = timerNotification.getShown();
  const alerts = notifications.listShown();
  const scheduledCount = notifications.listScheduled().length;

  async function pressTimerAction() {
    await device.loadServices();
    await timerNotification.pressAction();
  }

  async function openAlert(id) {
    await device.launch();
    await device.loadServices();
    await notifications.press(id);
  }

  return (
    <Section title="Lock screen">
      {!timer && alerts.length === 0 && <p>No notifications</p>}
      {timer && (
        <>
          <p>{describeTimer(timer, clock.now())}</p>
          <Action label={timer.action.title} onRun={pressTimerAction} />
        </>
      )}
      {alerts.map(({ id, title, body }) => (
        <p key={id}>
          <Action label={title} onRun={() => openAlert(id)} /> {body}
        </p>
      ))}
      {scheduledCount > 0 && <p>Scheduled alerts: {scheduledCount}</p>}
    </Section>
  );
}
