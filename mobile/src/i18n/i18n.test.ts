test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const rules = jest.replaceProperty(global, 'Intl', {
    NumberFormat: Intl.NumberFormat,
  });
  const { i18n } = require('.');
  expect(
    [0, 1, 1416].map(count => i18n.t('common.quantity.carton', { count })),
  ).toEqual(['0 cartons', '1 carton', '1,416 cartons']);
  rules.restore();
});
