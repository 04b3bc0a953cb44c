import { itemDetailsSchema, parseTags } from '@/domain/library/item-details';

test.each(['warm-up, small games', ' warm-up ,, small   games; Warm-Up,', '#warm-up #small games'])(
  'reads two tags from "%s"',
  (text) => {
    expect(parseTags(text)).toEqual(['warm-up', 'small games']);
  },
);

test('names the limit of a tag that is too long', () => {
  const { error } = itemDetailsSchema.safeParse({
    title: 'Rondo',
    tags: 'x'.repeat(31),
    description: '',
  });
  expect(error?.issues).toMatchObject([
    { path: ['tags'], message: expect.stringContaining('30 characters') },
  ]);
});
