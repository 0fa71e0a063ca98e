import type { BodyStyle } from './bodies';

// A VIN's first 11 characters, then what they stand for and an asking price.
const TABLE = `
2HKRM4H70GH|2016|Honda|CR-V|EX-L|SUV|2.4L I4|CVT|AWD|4|5|16900
1FTEW1EP0LF|2020|Ford|F-150|XLT|Pickup|2.7L V6|10-Speed Automatic|4WD|4|6|31500
4T1G11AK0MU|2021|Toyota|Camry|SE|Sedan|2.5L I4|8-Speed Automatic|FWD|4|5|22400
4S4BTANC0N3|2022|Subaru|Outback|Limited|Wagon|2.5L H4|CVT|AWD|4|5|27900
1FA6P8CF0K5|2019|Ford|Mustang|GT|Coupe|5.0L V8|6-Speed Manual|RWD|2|4|30900
JM3KFBCM0P0|2023|Mazda|CX-5|Preferred|SUV|2.5L I4|6-Speed Automatic|AWD|4|5|25800
5FNRL6H70LB|2020|Honda|Odyssey|EX-L|Minivan|3.5L V6|10-Speed Automatic|FWD|4|8|26700
3VW6T7AU0KM|2019|Volkswagen|Golf GTI|SE|Hatchback|2.0L I4|7-Speed Automatic|FWD|4|5|20500
1C6SRFFT0MN|2021|Ram|1500|Big Horn|Pickup|5.7L V8|8-Speed Automatic|4WD|4|6|33900
WBA5R7C50LF|2020|BMW|330i|xDrive|Sedan|2.0L I4|8-Speed Automatic|AWD|4|5|24900
2T3P1RFV0NW|2022|Toyota|RAV4|XLE|SUV|2.5L I4|8-Speed Automatic|AWD|4|5|28400
2HGFC2F80KH|2019|Honda|Civic|Sport|Sedan|2.0L I4|CVT|FWD|4|5|18200
1C4RJFBG0JC|2018|Jeep|Grand Cherokee|Limited|SUV|3.6L V6|8-Speed Automatic|4WD|4|5|18900
3TMCZ5AN0MM|2021|Toyota|Tacoma|TRD Off-Road|Pickup|3.5L V6|6-Speed Automatic|4WD|4|5|35400
5XYP3DHC0NG|2022|Kia|Telluride|EX|SUV|3.8L V6|8-Speed Automatic|AWD|4|8|32600
KMHLM4AG0PU|2023|Hyundai|Elantra|SEL|Sedan|2.0L I4|CVT|FWD|4|5|17900
2C4RC1BG0KR|2019|Chrysler|Pacifica|Touring L|Minivan|3.6L V6|9-Speed Automatic|FWD|4|7|17400
3GCUYDED0LG|2020|Chevrolet|Silverado 1500|LT|Pickup|5.3L V8|8-Speed Automatic|4WD|4|6|30800
2T2BZMCA0JC|2018|Lexus|RX|350|SUV|3.5L V6|8-Speed Automatic|AWD|4|5|27500
JTND4MBE0M3|2021|Toyota|Corolla|SE|Hatchback|2.0L I4|CVT|FWD|4|5|19300
1G1FB1RS0J0|2018|Chevrolet|Camaro|LT|Coupe|3.6L V6|8-Speed Automatic|RWD|2|4|20900`;

export const MODELS = TABLE.trim()
  .split('\n')
  .map(line => {
    const [
      vinStart = '',
      year,
      make = '',
      model = '',
      trim,
      body,
      engine,
      transmission,
      drive,
      doors,
      seats,
      price,
    ] = line.split('|');
    return {
      vinStart,
      year: Number(year),
      make,
      model,
      trim,
      priceCents: Number(price) * 100,
      specs: {
        body: body as BodyStyle,
        engine,
        fuel: 'Gasoline',
        transmission,
        drive,
        doors: Number(doors),
        seats: Number(seats),
      },
    };
  });
