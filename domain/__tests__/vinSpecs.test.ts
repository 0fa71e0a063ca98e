import { UNKNOWN_SPECS } from '../vehicle';
import { openChoices, settledSpecs } from '../vinSpecs';
import { makesForVin } from '../wmi';

it("lists a WMI's makes as their badges read", () => {
  expect(makesForVin('JHLRD77874C026456')).toEqual(['Honda']);
  expect(makesForVin('JTKDE167080224418')).toEqual(['Scion', 'Toyota']);
  expect(makesForVin('AAAZZZAB0KU100001')).toEqual([]);
});

it('settles only the specs that the remaining options share', () => {
  const option = (trim, drive) => ({
    trim,
    choices: {},
    specs: { ...UNKNOWN_SPECS, body: 'Coupe', drive },
  });
  const decoded = { options: [option('S', 'RWD'), option('4S', 'AWD')] };
  expect(settledSpecs(decoded)).toEqual({ ...UNKNOWN_SPECS, body: 'Coupe' });
  expect(settledSpecs(decoded, '4s').drive).toBe('AWD');
  expect(openChoices(decoded)).toEqual({ drive: ['RWD', 'AWD'] });
  expect(settledSpecs({ options: [] })).toEqual(UNKNOWN_SPECS);
});
