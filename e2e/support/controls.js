/** Earlier screens of the stack stay in the page, so the last match is the visible one. */
const findButton = (page, name) => page.getByRole('button', { name }).last();

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

const findText = (page, text) => page.getByText(text).filter({ visible: true }).last();

const pressButton = (page, name) => findButton(page, name).click();

/** Picks `option` in the sheet of the filter or field with that `label`. */
async function chooseOption(page, label, option) {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').last().getByRole('radio', { name: option }).first().click();
}

async function openMenuItem(page, name) {
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, name);
}

module.exports = { chooseOption, findButton, findText, getButton, openMenuItem, pressButton };
