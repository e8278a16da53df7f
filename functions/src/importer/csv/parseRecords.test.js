import fc from 'fast-check';

import { countRecords, parseRecords } from './parseRecords.js';

test('countRecords equals the number of parsed records', () => {
  const values = fc.constantFrom('', '-', 'Vic', 'disc de 12"', '"a\nb"', ' "a;""b"",\nc"');
  const records = fc.array(fc.array(values, { maxLength: 3 }));
  fc.assert(
    fc.property(records, fc.constantFrom(',', ';', '\t', '|'), (rows, delimiter) => {
      const lines = [['Agenda'], ['title', 'start'], ...rows].map((row) => row.join(delimiter));
      const text = lines.join('\n');
      const options = { delimiter, firstLine: 3 };

      expect(countRecords(text, options)).toBe(parseRecords(text, options).length);
    }),
  );
});
