import { buildMapsUrl } from './buildMapsUrl.js';

const LOCATION = { lat: 41.93, lng: 2.25, addressText: 'Sala A&B (1r)', town: 'Vic' };
const ADDRESS = 'Sala%20A%26B%20%281r%29%2C%20Vic';

test.each([
  ['ios', false, `https://maps.apple.com/?ll=41.93,2.25&q=${ADDRESS}`],
  ['ios', true, `https://maps.apple.com/?sll=41.93,2.25&q=${ADDRESS}`],
  ['android', false, `geo:41.93,2.25?q=41.93,2.25(${ADDRESS})`],
  ['android', true, `geo:41.93,2.25?q=${ADDRESS}`],
])('on %s with isLocationApproximate %s', (platform, isLocationApproximate, expectedUrl) => {
  expect(buildMapsUrl({ ...LOCATION, isLocationApproximate }, platform)).toBe(expectedUrl);
});

test.each([
  ['', 'Vic'],
  ['Plaça Major, VIC', 'Plaça Major, VIC'],
  ['Carretera de Vic', 'Carretera de Vic, Vic'],
])('the address "%s" is searched as "%s"', (addressText, expectedQuery) => {
  const url = new URL(buildMapsUrl({ ...LOCATION, addressText }, 'ios'));

  expect(url.searchParams.get('q')).toBe(expectedQuery);
});
