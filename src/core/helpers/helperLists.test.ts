import { createHelper } from '../../../test/builders';
import { groupHelpersByLocation, searchHelpers, sortHelpersByName } from './helperLists';

test('search ignores case and Latin accents', () => {
  expect(searchHelpers([createHelper({ name: 'José' }), createHelper()], ' JOSE')).toMatchObject([
    { name: 'José' },
  ]);
});

test('search keeps Devanagari vowel signs apart', () => {
  expect(searchHelpers([createHelper({ name: 'रानी' })], 'रीना')).toEqual([]);
});

test('"Flat 2" and "flat 2 " are one location', () => {
  const helpers = ['Flat 2', 'flat 2 '].map((location) => createHelper({ location }));
  expect(groupHelpersByLocation(helpers)).toMatchObject([{ location: 'Flat 2' }]);
});

test('helpers without a location come last', () => {
  const helpers = [null, 'Villa'].map((location) => createHelper({ location }));
  expect(groupHelpersByLocation(helpers).map((group) => group.location)).toEqual(['Villa', null]);
});

test('numbers in names sort by value', () => {
  const helpers = ['Guard 10', 'guard 2'].map((name) => createHelper({ name }));
  expect(sortHelpersByName(helpers).map((helper) => helper.name)).toEqual(['guard 2', 'Guard 10']);
});
