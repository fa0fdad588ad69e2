test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  // The module is loaded again because i18next keeps the rule that it found first.
  jest.resetModules();
  const { i18n, t } = require('.');
  i18n.addResources('en', 'translation', { shifts_one: 'one shift', shifts_other: 'shifts' });

  const texts = [0, 1, 2].map((count) => t('shifts', { count }));
  pluralRules.mockRestore();

  expect(texts).toEqual(['shifts', 'one shift', 'shifts']);
});
