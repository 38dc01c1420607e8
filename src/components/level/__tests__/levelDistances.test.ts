import { formatLevelDistances } from '../levelDistances';

test.each([
  [1199.9, 'km', '1.2', '5.0', '3.80'],
  [4970, 'km', '4.97', '5.00', '0.03'],
  [4999.9, 'km', '4.99', '5.00', '0.01'],
  [4999.9, 'mi', '3.10', '3.11', '0.01'],
  [5000, 'km', '5.0', '20.0', '15.00'],
])(
  '%d m in %s reads %s of %s, %s to go',
  (lifetimeM, units, lifetime, nextThreshold, remaining) => {
    expect(formatLevelDistances(lifetimeM, units)).toEqual({ lifetime, nextThreshold, remaining });
  },
);
