import { expect, test } from './support/server';

const getProToggle = page =>
  page.getByRole('checkbox', { name: 'Pro', exact: true });

async function openPanel(page, apiUrl) {
  await page.setViewportSize({ width: 900, height: 900 });
  await page.goto(`${process.env.PREVIEW_URL}index.html?api=${apiUrl}`);
  await getProToggle(page).waitFor();
}

test('the dev panel switches Pro for a guest without a server', async ({
  page,
}) => {
  await openPanel(page, 'http://127.0.0.1:1');
  const proToggle = getProToggle(page);

  await proToggle.click();
  await expect(proToggle).toBeChecked();

  await page.getByRole('button', { name: 'Lapse subscription' }).click();
  await expect(proToggle).not.toBeChecked();
});

test('the dev panel signs in a test login and lapses its Pro', async ({
  page,
  server,
}) => {
  await openPanel(page, server.url);
  const proToggle = getProToggle(page);

  await page.getByRole('button', { name: '(Pro)' }).first().click();
  await expect(proToggle).toBeChecked();

  await page.getByRole('button', { name: 'Lapse subscription' }).click();
  await expect(proToggle).not.toBeChecked();
});

test('the dev panel shows a mailed code', async ({ page, server }) => {
  await openPanel(page, server.url);
  const email = server.createEmail();

  await page
    .frame({ url: /preview\.html/ })
    .evaluate(
      address => window.device.services.account.requestCode(address),
      email,
    );

  await expect(page.getByRole('region', { name: 'Mailbox' })).toContainText(
    `${await server.readCode(email)} ${email}`,
  );
});
