import { createFileName } from '@/domain/file-name';

test.each([
  ['Séance #3: 4/4 press?', 'Séance 3 4 4 press.pdf'],
  ['../..', 'Drillside.pdf'],
  ['a'.repeat(120), `${'a'.repeat(60)}.pdf`],
])('the title %s gives the file name %s', (title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});
