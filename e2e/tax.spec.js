import {readFile} from 'node:fs/promises';
import {expect, expectAccessible, press, shows, test} from './support/index.js';

async function downloadBy(page, name) {
  const started = page.waitForEvent('download');
  await press(page, name);
  const file = await started;
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}

for (const [size, viewport] of Object.entries({
  phone: {width: 390, height: 844},
  wide: {width: 1440, height: 900},
})) {
  test(`on a ${size} screen the sample’s tax report opens each disposal, and downloads`, async ({
    page,
    signIn,
  }) => {
    await page.setViewportSize(viewport);
    const {api} = await signIn({sample: true, country: 'GB'});
    // The newest year is empty on its first days.
    const {currentYear, disposalCount} = await api.get('/tax-report');
    const year = disposalCount > 0 ? currentYear : currentYear - 1;
    const {disposals} = await api.get(`/tax-report?year=${year}`);
    await page.goto('/app/tax');
    await page.getByRole('button', {name: /^Tax year: UK/}).click();
    await page.getByRole('radio', {name: `UK ${year}/`}).click();
    const rows = page.getByRole('button', {name: /^Sell .*, [+−]?£/});
    await expect(rows).toHaveCount(disposals.length);
    await expectAccessible(page);

    await rows.first().click();
    await expect(
      page.getByRole('heading', {name: 'Matched with'}),
    ).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Escape');

    const pdf = await downloadBy(page, 'Download PDF');
    expect(pdf.name).toMatch(new RegExp(`^tax-report-${year}-\\d\\d.pdf$`));
    expect(String(pdf.bytes)).toMatch(/^%PDF/);
    const {bytes} = await downloadBy(page, 'Download BittyTax');
    expect(String(bytes)).toBe(await api.get('/export.csv?format=bittytax'));
  });
}

test.describe('in London', () => {
  test.use({timezoneId: 'Europe/London'});

  test('the statement of a UK tax year is a spreadsheet from 6 April', async ({
    page,
    signIn,
  }) => {
    await signIn();
    await page.goto('/app/statement');
    await page.getByRole('radio', {name: /^UK /}).last().click();
    await shows(page, /^6 April \d{4} to 5 April \d{4}$/);
    const asked = page.waitForRequest(
      /statement\.xlsx\?from=\d{4}-04-05T23:00/,
    );
    const {name, bytes} = await downloadBy(page, 'Export XLSX');
    await asked;
    expect(name).toMatch(/^statement-\d{4}-04-06-to-\d{4}-04-05\.xlsx$/);
    expect(String(bytes)).toMatch(/^PK/);
  });
});
