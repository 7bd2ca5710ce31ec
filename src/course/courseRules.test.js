import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { findCurrentUnitId, getUnitStatus } from './courseRules';

const passUnits = (unitCount) =>
  Object.fromEntries(
    Array.from({ length: unitCount }, (_, index) => [
      `unit-${index + 1}-test`,
      { correct: 12, total: 15 },
    ]),
  );

test.each([
  [62, 'locked'],
  [63, 'available'],
])('after %i passed tests, unit 64 is %s', (unitCount, status) => {
  expect(getUnitStatus(passUnits(unitCount), 64)).toBe(status);
});

test('11 of 15 does not unlock the next unit', () => {
  expect(getUnitStatus({ 'unit-1-test': { correct: 11, total: 15 } }, 2)).toBe('locked');
});

test('the current unit is the only available one', () => {
  fc.assert(
    fc.property(fc.nat(63), fc.integer({ min: 1, max: 64 }), (passedCount, unitId) => {
      const results = passUnits(passedCount);
      expect(getUnitStatus(results, unitId) === 'available').toBe(
        unitId === findCurrentUnitId(results),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [3, 'available'],
  [16, 'completed'],
  [17, 'available'],
  [18, 'locked'],
])('after only the test of unit 16 is passed, unit %i is %s', (unitId, status) => {
  expect(getUnitStatus({ 'unit-16-test': { correct: 12, total: 15 } }, unitId)).toBe(status);
});
