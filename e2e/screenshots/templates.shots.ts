import { openRows, openTab, storeLongList, storeTemplateRow } from '../support/templateSteps';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test.use({ knobs: { plan: 'none' } });

test('editing a starting template', async ({ app }) => {
  await openTab(app, 'Templates');
  await shoot(app, 'templates-none');
  await openRows(app, 'Sedan');
  await shoot(app, 'template-starting');
  await openRows(app, 'Engine bay');
  await shoot(app, 'template-section');
  await openRows(app, 'Battery voltage at rest');
  await shoot(app, 'template-item');
  await openRows(app, 'Fail limits');
  await expect(app.text(/^Fails at 12\sV or less/)).toBeVisible();
  await app.field('Max').fill('11');
  await shoot(app, 'template-item-limits');
  await app.tap('Close this item');
  await shoot(app, 'template-discard');
  await app.tap('Fix it');
  await app.field('Max').clear();
  await app.field('Unit').fill('mV');
  await app.field('Fails under').clear();
  await openRows(app, 'Fail limits');
  await shoot(app, 'template-item-warnings');
  await openRows(app, 'Engine mounts', 'Severity, hint');
  await shoot(app, 'template-item-notes');
  await app.tap('Done');
  await app.tap('Shorten the list');
  for (const name of ['Working keys', 'VIN on dash', 'Title brand']) {
    await app.page.getByRole('checkbox', { name }).click();
  }
  await shoot(app, 'template-trim');
});

test('a new template', async ({ app }) => {
  await openTab(app, 'Templates');
  await app.tap('New template');
  await app
    .field('Template name')
    .fill('Northside Motors trade-in walkaround for the Saturday auction lane');
  await shoot(app, 'template-new');
  await app.tap('Create');
  await shoot(app, 'template-empty');
  await app.tap('Add section');
  await app.field('Section weight').fill('4');
  await shoot(app, 'template-section-new');
  await app.tap('Done');
  await app.tap('Discard');
  await app.tap('Done');
  await shoot(app, 'templates');
  await app.tap(/^Options for Northside/);
  await app.tap('Delete', app.dialog);
  await shoot(app, 'template-delete');
  await app.tap('Cancel', app.dialog);
  await openTab(app, 'Inspections');
  await app.tap('New inspection');
  await shoot(app, 'start-picker-own');
});

test('a measure’s rules', async ({ app }) => {
  const shootAt = async (place, name) => {
    await place.evaluate((node) => node.scrollIntoView());
    await shoot(app, name);
  };
  await openTab(app, 'Templates');
  await openRows(app, 'Sedan', 'Tires', 'Add item', 'Dismiss');
  await app.option('Measure').click();
  await app.field('Item label').fill('Pressure after the drive');
  await app.field('Unit').fill('psi');
  await openRows(app, 'Fail limits');
  await app.field('Separate readings').fill('LF, RF, LR, RR');
  await openRows(app, 'Fail limits', 'More rules');
  await shootAt(app.field('Item label'), 'template-rules');
  await openRows(app, 'Compare with');
  await shoot(app, 'template-rule-figures');
  await app
    .button(/placard/i, app.dialog)
    .first()
    .click();
  await app.field('Max (%)').fill('115');
  await app.field('Fails over (%)').fill('130');
  await shootAt(app.group('Compared with'), 'template-rule-comparison');
  await openRows(app, 'Which reading');
  await app.option(/^Rear/).first().click();
  await shootAt(app.group('Compared with'), 'template-rule-pairs');
  await openRows(app, 'Which reading', 'Maker’s limit');
  await app.option('Target').click();
  await app.option('Percent', app.group('Maker’s limit')).click();
  await app.page.getByRole('checkbox', { name: 'One for each reading' }).click();
  await app.field('Fail (%)').fill('25');
  await shootAt(app.group('Maker’s limit'), 'template-rule-maker');
  await openRows(app, 'Valid only when', 'Model year');
  await app.field('From').fill('2008');
  await openRows(app, 'Or when');
  await app.tap(/^This figure/, app.dialog);
  await app.field('Up to (psi)').fill('20');
  await shootAt(app.group('Valid only when'), 'template-rule-condition');
  await app.tap('Remove “Maker’s limit”');
  await shootAt(app.button('Valid only when…'), 'template-rule-effect');
  await app.field('Unit').fill('bar');
  await shootAt(app.field('Item label'), 'template-rule-lost');
});

test('a full template, and one that cannot be read', async ({ app }) => {
  await storeLongList(app, 1999);
  await openTab(app, 'Templates');
  await openRows(app, 'Long list', 'Everything', 'Add item');
  await shoot(app, 'template-full');
  await storeTemplateRow(app, 'damaged', '{');
  await openTab(app, 'Templates');
  await expect(app.text('1 template could not be read')).toBeVisible();
  await shoot(app, 'templates-unreadable');
});

test('surveys, and when an item applies', async ({ app }) => {
  const tick = (name: string) => app.page.getByRole('checkbox', { name, exact: true }).click();
  await openTab(app, 'Templates');
  await openRows(app, 'Sedan', 'Surveys');
  await app.field('Template name').fill('Trade-in');
  await tick('Brake survey');
  await shoot(app, 'template-surveys');
  await openRows(app, 'Engine bay', 'Engine mounts', 'When it applies');
  for (const name of ['Manual', 'AWD', '4WD']) await tick(name);
  await shoot(app, 'template-applies');
  await app.tap('Close this item');
  await expect(app.group('Engine mounts')).toContainText('manual; AWD or 4WD');
  await shoot(app, 'template-applies-list');
  await app.back();
  await app.back();
  await openTab(app, 'Inspections');
  await app.start('Trade-in');
  await expect(app.group('Tools')).toContainText('Tires');
  await expect(app.group('Tools')).not.toContainText('Brakes');
  await shoot(app, 'overview-fewer-tools');
});

test('a long section, opened far down', async ({ app }) => {
  await storeLongList(app, 70);
  await app.start('Long list');
  await app.openSection('Everything');
  await app.findItem('Item 40');
  await expect(app.group('Item 40')).toBeInViewport();
  await app.button('Show earlier items').scrollIntoViewIfNeeded();
  await shoot(app, 'section-earlier-items');
});
