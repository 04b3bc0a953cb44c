import { describeExcludedReaders } from '@/domain/library/excluded-readers';

test.each([
  [null, [], /isn’t shared/],
  ['staff', ['team'], /coaches only/],
  [null, ['staff'], /coaches only/],
  [null, ['team'], /^$/],
  ['team', [], /^$/],
])(
  'an attachment shared to %s, in parents shared to %j, warns %s',
  (audience, parentAudiences, pattern) => {
    const parents = parentAudiences.map((parentAudience) => ({ audience: parentAudience }));
    expect(describeExcludedReaders({ share: audience && { audience }, parents }) ?? '').toMatch(
      pattern,
    );
  },
);
