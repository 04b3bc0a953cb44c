import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { ItemDetailScreen } from '@/screens/library/item-detail-screen';

import { createFakeApi } from '../../fakes/fake-api';
import { storeItem } from '../../fakes/item-store';
import { createResponse } from '../../fakes/route';
import { buildPlanBody, buildUser } from '../../support/builders';
import { renderScreen } from '../../support/render-screen';

test.each([
  ['coach', 1],
  ['player', 0],
] as const)(
  'a %s account that can only read a plan gets %d timer buttons',
  async (role, expectedCount) => {
    const api = createFakeApi();
    const plan = storeItem(api.state, buildUser(), buildPlanBody());
    const children = { drawings: [], clips: [], children: [] };
    api.overrideRoute('GET /items/{id}', () =>
      createResponse(200, { ...plan, ...children, canEdit: false }),
    );
    const props = { route: { params: { itemId: plan.id } }, navigation: {} } as never as Parameters<
      typeof ItemDetailScreen
    >[0];

    await renderScreen(
      <NavigationContainer>
        <ItemDetailScreen {...props} />
      </NavigationContainer>,
      { api, user: buildUser({ role }) },
    );

    await screen.findByRole('button', { name: 'Print or share as PDF' });
    expect(screen.queryAllByRole('button', { name: 'Start timer' })).toHaveLength(expectedCount);
  },
);
