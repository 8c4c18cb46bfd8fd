export async function enterPin(page, pin) {
  await page.getByRole('group', { name: '0 digits entered' }).waitFor();
  for (const digit of pin) {
    await page.getByRole('button', { name: digit, exact: true }).click();
  }
}

export const setPin = (device, pin) =>
  device.run(({ services }, digits) => services.lock.setPin(digits), pin);

export async function leaveApp(device, durationMs) {
  await device.setAppState('background');
  await device.advanceClock(durationMs);
  await device.setAppState('active');
}
