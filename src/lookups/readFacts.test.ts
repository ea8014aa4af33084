import fc from 'fast-check';
import { factsSchema } from '../domain/basics/facts';
import { readDecode } from './readDecode';

const read = (row) => readDecode({ Results: [{ Make: 'FORD', ...row }] });
const EXTENDED = 'Extra/Super/Quad/Double/King/Extended';

it.each([
  ['Sedan/Saloon', '4', 'Not Applicable', 'sedan'],
  ['Sedan/Saloon', '2', '', 'twoDoor'],
  ['Coupe', '4', '', undefined],
  ['Roadster', '', '', 'twoDoor'],
  ['Sport Utility Vehicle (SUV)/Multi-Purpose Vehicle (MPV)', '5', '', 'suv'],
  ['Hatchback/Liftback/Notchback', '3', '', undefined],
  ['Sport Utility Truck [SUT]', '4', '', 'pickup'],
  ['Pickup', '', 'Crew/Super Crew/Crew Max', 'pickup'],
  ['Pickup', '', 'Regular', 'twoDoorPickup'],
  ['Pickup', '4', EXTENDED, 'pickup'],
  ['Pickup', '', EXTENDED, undefined],
  ['Cargo Van', '', 'Crew/Super Crew/Crew Max', 'van'],
  ['Minivan', '5', '', 'van'],
  ['Incomplete - Chassis Cab (Single Cab)', '2', 'Regular', undefined],
])('reads %s with %s doors and cab %s as %s', (BodyClass, Doors, BodyCabType, body) => {
  expect(read({ BodyClass, Doors, BodyCabType }).facts.body).toBe(body);
});

it.each([
  ['Gasoline', 'Ethanol (E85)', '', 'gas'],
  ['Flexible Fuel Vehicle (FFV)', '', '', 'gas'],
  ['Diesel', 'Electric', 'Mild HEV (Hybrid Electric Vehicle)', 'diesel'],
  ['Electric', 'Gasoline', 'Strong HEV (Hybrid Electric Vehicle)', 'hybrid'],
  ['Electric', '', 'PHEV (Plug-in Hybrid Electric Vehicle)', 'plugIn'],
  ['Electric', '', '', 'electric'],
  ['Electric', 'Gasoline', '', undefined],
  ['Fuel Cell', '', 'FCEV (Fuel Cell Electric Vehicle)', undefined],
  ['Compressed Natural Gas (CNG)', '', '', undefined],
])('reads %s, %s and %s as %s', (FuelTypePrimary, FuelTypeSecondary, level, power) => {
  const row = { FuelTypePrimary, FuelTypeSecondary, ElectrificationLevel: level };
  expect(read(row).facts.power).toBe(power);
});

it.each([
  [{}, {}],
  [{ DriveType: '4x2' }, {}],
  [{ DriveType: '2WD/4WD', BodyClass: 'Pickup' }, {}],
  [{ DriveType: '4WD/4-Wheel Drive/4x4', BodyClass: 'Pickup' }, { drive: '4wd' }],
  [{ DriveType: '4WD/4-Wheel Drive/4x4', BodyClass: 'Wagon' }, { body: 'suv' }],
  [{ TransmissionStyle: 'Automated Manual Transmission (AMT)' }, {}],
  [{ TransmissionStyle: 'Dual-clutch Transmission (DCT)' }, { transmission: 'cvt' }],
  [{ TransmissionStyle: 'Manual/Standard' }, { transmission: 'manual' }],
  [{ BodyClass: 'Convertible/Cabriolet' }, { body: 'twoDoor', roof: 'convertible' }],
])('takes from %j only %j', (row, facts) => {
  expect(read(row).facts).toStrictEqual(facts);
});

it('knows a pickup whose cab it does not know, and a motorcycle', () => {
  const kinds = ['Pickup', 'Motorcycle - Cruiser', 'Van'].map(
    (BodyClass) => read({ BodyClass }).kind,
  );
  expect(kinds).toEqual(['pickup', 'motorcycle', undefined]);
});

it('gives facts that can be stored, whatever the reply holds', () => {
  const field = fc.constantFrom('BodyClass', 'Doors', 'DriveType', 'FuelTypePrimary');
  const value = fc.oneof(fc.jsonValue(), fc.constantFrom('Pickup', '4', 'AWD', 'Diesel'));
  fc.assert(
    fc.property(fc.dictionary(field, value), (row) => {
      expect(factsSchema.parse(read(row).facts)).toStrictEqual(read(row).facts);
    }),
  );
});
