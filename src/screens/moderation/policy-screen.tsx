import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import type { PolicyId } from '@/contracts/api.gen';
import { usePolicies } from '@/hooks/moderation/use-policies';
import type { RootScreenProps } from '@/types/routes';

/** Shown until the policy has loaded. */
const FALLBACK_TITLES: Record<PolicyId, string> = {
  'community-rules': 'Community rules',
  privacy: 'Your data',
  'delete-account': 'Delete your account',
};

export function PolicyScreen({ route, navigation }: RootScreenProps<'Policy'>): ReactElement {
  const { policyId } = route.params;
  const { data, error, fetchStatus, refetch } = usePolicies();
  const policy = data?.policies.find(({ id }) => id === policyId);

  return (
    <Screen title={policy?.title ?? FALLBACK_TITLES[policyId]} onBack={navigation.goBack}>
      <QueryView query={{ data: policy, error, fetchStatus, refetch }}>
        {({ introduction, sections }) => (
          <>
            <AppText>{introduction}</AppText>
            {sections.map(({ heading, paragraphs }) => (
              <Card key={heading}>
                <AppText role="heading" variant="heading">
                  {heading}
                </AppText>
                {paragraphs.map((paragraph) => (
                  <AppText key={paragraph} color="textSecondary" selectable>
                    {paragraph}
                  </AppText>
                ))}
              </Card>
            ))}
            <RowGroup>
              {policyId === 'privacy' && (
                <ListRow
                  icon="document-text-outline"
                  title="How to delete your account"
                  onPress={() => navigation.push('Policy', { policyId: 'delete-account' })}
                />
              )}
              <ListRow
                icon="help-buoy-outline"
                title="Support"
                onPress={() => navigation.navigate('Support', undefined, { pop: true })}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
