import { TEST_RING } from '../src/test/test-ring';
import { hasSharedData, pickFile, savedBy, sharedFile } from './support/files';
import { expect, expectAccessible, test } from './support/fixtures';
import { realOutline, tapAt } from './support/map';
import { button, shown } from './support/screen';

test('the synthetic lap shows its poor and monitor stretches', async ({ circuit, openAs }) => {
  test.skip(!hasSharedData, 'Needs ../shared/data');
  await circuit.admin.send('PATCH', circuit.route, { lengthM: 5891, outline: realOutline('silverstone') });
  const page = await openAs(circuit.admin, circuit.paths.newSurvey);
  await pickFile(page, 'Choose a file', sharedFile('grip/lap.csv'), 'lap.csv');
  await page.getByLabel('Provider').fill('Synthetic tester');
  await button(page, 'Import').click();
  await expect(page.getByRole('img', { name: /112 good, 4 monitor, 2 poor/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: / m$/ })).toHaveText([
    '1,500 to 1,550 m',
    '1,550 to 1,600 m',
    '3,000 to 3,050 m',
    '3,050 to 3,100 m',
    '3,100 to 3,150 m',
    '3,150 to 3,200 m',
  ]);
  await expectAccessible(page);
});

test('rejected rows are listed, whether the survey fails or is stored', async ({ circuit, openAs }) => {
  const surveyWith = (bad: number) =>
    Array.from({ length: 100 }, (_, n) => {
      const { lat, lng } = circuit.track.positionAt(n * 40);
      return `${n * 40},${lat},${lng},${n < bad ? '0.7abc' : '0.7'}\n`;
    }).join('');
  const page = await openAs(circuit.admin, circuit.paths.newSurvey);
  const { text: headings } = await savedBy(page, button(page, 'Get the template'));
  await pickFile(page, 'Choose a file', headings + surveyWith(11));
  await page.getByLabel('Provider').fill('Synthetic tester');
  await button(page, 'Import').click();
  await expect(page.getByRole('alert')).toContainText('11 of 100 rows cannot be read');
  await expect(shown(page, '11 rejected rows')).toBeVisible();

  await pickFile(page, 'Change file', headings + surveyWith(10));
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Import').click();
  await expect(shown(page, 'Imported 90 readings')).toBeVisible();
  await expect(shown(page, '10 rejected rows')).toBeVisible();
  await button(page, 'Open survey').click();
  await tapAt(page, TEST_RING.outline, circuit.track.positionAt(2025));
  await expect(shown(page, '2,000 to 2,050 m')).toBeVisible();
});
