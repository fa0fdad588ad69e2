const { readFile } = require('node:fs/promises');
const { getInstant } = require('./support/festival');
const { test, expect, signIn } = require('./support/test');

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

async function selectFirstDay(page) {
  await page
    .getByRole('button', { name: /^Day: / })
    .last()
    .click();
  await page.getByRole('dialog', { name: 'Day' }).getByRole('radio').first().click();
}

test('a shift goes from the plan, through offline clocking, to the payroll file', async ({
  openDevice,
  festival,
}) => {
  test.slow();
  const day = festival.project.start_date;
  const company = await festival.createCompany('Tapline Crew');
  const crew = await festival.createUser('Noor Visser', 'crew', { company_id: company.id });
  const checker = await festival.createUser('Marit de Wit', 'hours_checker');

  await test.step('the admin adds a role and a shift, and assigns a crew member', async () => {
    const page = await openDevice();
    await signIn(page, festival.admin);
    await pressButton(page, 'Add role');
    await page.getByLabel('Name', { exact: true }).fill('Bartender');
    await pressButton(page, 'Save role');
    await selectFirstDay(page);
    await pressButton(page, 'Add shift');
    await page.getByLabel('Start', { exact: true }).fill('10:00');
    await page.getByLabel('End', { exact: true }).fill('18:00');
    await pressButton(page, 'Assign crew');
    await page.getByRole('checkbox', { name: 'Noor Visser' }).click();
    await pressButton(page, 'Assign 1');
    await expect(page.getByRole('button', { name: /Bartender, 10:00–18:00/ })).toContainText('1/1');
  });

  await test.step('the crew member clocks in and out without a network', async () => {
    const page = await openDevice();
    await signIn(page, crew);
    await expect(page.getByText('10:00–18:00')).toBeVisible();
    await page.context().setOffline(true);
    await page.clock.setFixedTime(getInstant(day, '09:56'));
    await page.getByRole('tab', { name: 'Clock' }).click();
    await pressButton(page, 'Clock in');
    await expect(page.getByText('Saved, will sync').last()).toBeVisible();
    await page.clock.setFixedTime(getInstant(day, '18:04'));
    await pressButton(page, 'Clock out');
    await expect(page.getByRole('button', { name: '2 to sync' }).last()).toBeVisible();

    await page.clock.setSystemTime(new Date());
    await page.context().setOffline(false);
    await expect(page.getByRole('button', { name: 'to sync' })).toHaveCount(0);
  });

  await test.step('the checker approves the hours and exports them', async () => {
    const page = await openDevice();
    await signIn(page, checker);
    await page.getByRole('tab', { name: 'Hours' }).click();
    await page.getByRole('button', { name: /^Noor Visser/ }).click();
    await pressButton(page, 'Approve');
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressButton(page, 'Export');
    await expect(page.getByText('1 row · 8h 08m')).toBeVisible();
    const download = page.waitForEvent('download');
    await pressButton(page, 'Export and share');

    expect(await readFile(await (await download).path(), 'utf8')).toBe(
      '\uFEFFname,company,role,post,date,clock in,clock out,minutes,status\r\n' +
        `Noor Visser,Tapline Crew,Bartender,,${day},${day} 09:56,${day} 18:04,488,approved\r\n`,
    );
  });
});
