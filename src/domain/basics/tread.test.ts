import { traitsOf } from '../templates/vehicleClasses';
import { isLikelySlip, isTreadReading, tread, treadText, treadValue } from './tread';

describe('tread', () => {
  it('gives back every reading as it was typed', () => {
    for (let value = 0; value <= 32; value++) {
      expect(treadText(tread(value, '32nds'))).toBe(`${value}/32`);
    }
    for (let tenths = 0; tenths <= 254; tenths++) {
      expect(treadValue(tread(tenths / 10, 'mm'))).toBe(tenths / 10);
    }
    expect(treadText(tread(3, 'mm'))).toBe('3.0 mm');
  });

  it.each([
    [0, '32nds', true],
    [32, '32nds', true],
    [33, '32nds', false],
    [3.5, '32nds', false],
    [25.4, 'mm', true],
    [25.5, 'mm', false],
    [-0.1, 'mm', false],
  ] as const)('takes %p in %s as a reading: %p', (value, unit, possible) => {
    expect(isTreadReading(value, unit)).toBe(possible);
  });

  it('suspects a missing decimal point, but not on a truck’s new tires or on the grid', () => {
    const [sedan, pickup] = ['sedan', 'pickup'].map(
      (vehicleClass) => traitsOf({ vehicleClass }).newTreadMm,
    );
    expect(isLikelySlip(tread(14, 'mm'), sedan)).toBe(true);
    expect(isLikelySlip(tread(14, 'mm'), pickup)).toBe(false);
    expect(isLikelySlip(tread(16, 'mm'), pickup)).toBe(true);
    expect(isLikelySlip(tread(24, '32nds'), sedan)).toBe(false);
  });
});
