import { type FakeRoutes, createResponse, respondWithList, respondWithProblem } from '../route';

export const planRoutes: FakeRoutes = {
  'GET /me/planned-events': ({ state }) =>
    respondWithList(state.events.filter(({ planTitle }) => planTitle !== null)),

  'PUT /events/{id}/plan': ({ state, params, body }) => {
    const { planId } = body as { planId: string };
    const event = state.events.find(({ id }) => id === params.id);
    const plan = state.items.get(planId);
    if (!event) return respondWithProblem(404, 'not_found');
    if (!plan) return respondWithProblem(400, 'plan_not_linkable');
    return createResponse(200, Object.assign(event, { planId, planTitle: plan.title }));
  },
};
