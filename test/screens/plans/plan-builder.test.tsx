import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import type { PlanBlock, PlanBody } from '@/contracts/api.gen';
import { PlanBuilderScreen } from '@/screens/plans/plan-builder-screen';
import type { RootScreenProps, RootStackParams } from '@/types/routes';

import { createFakeApi } from '../../fakes/fake-api';
import { storeItem } from '../../fakes/item-store';
import { pressButton } from '../../support/actions';
import { buildDrawingBody, buildPlanBlock, buildPlanBody, buildUser } from '../../support/builders';
import { buildEvent } from '../../support/calendar-builders';
import { renderScreen } from '../../support/render-screen';

const mockRenderedSteppers: string[] = [];

// Each block has one stepper, so its renders are those of its block.
jest.mock('@/components/ui/stepper', () => {
  const { Stepper } = jest.requireActual('@/components/ui/stepper');
  return {
    Stepper(props: { label: string }) {
      mockRenderedSteppers.push(props.label);
      return <Stepper {...props} />;
    },
  };
});

// Jest's scroll view has no native tag, which Reanimated warns of for every sortable list.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const user = buildUser();
let api = createFakeApi();

beforeEach(() => {
  api = createFakeApi();
});

async function renderBuilder(params: RootStackParams['PlanBuilder']) {
  const navigation = { goBack: jest.fn(), replace: jest.fn() };
  const props = { navigation, route: { params } } as unknown as RootScreenProps<'PlanBuilder'>;
  const app = await renderScreen(
    <NavigationContainer>
      <PlanBuilderScreen {...props} />
    </NavigationContainer>,
    { api, user },
  );
  await screen.findByLabelText('Block 1 name');
  return { ...app, navigation };
}

async function editPlan(blocks: Partial<PlanBlock>[]) {
  const plan = storeItem(api.state, user, buildPlanBody({ blocks: blocks.map(buildPlanBlock) }));
  return { ...(await renderBuilder({ itemId: plan.id })), plan };
}

async function savePlan() {
  await pressButton('Save');
  await waitFor(() => expect(api.listRequests('PUT /items/{id}')).toHaveLength(1));
  await screen.findByText('Plan saved');
  return api.listRequests('PUT /items/{id}')[0]!.body as PlanBody;
}

function listBlockNames() {
  return screen.getAllByLabelText(/^Block \d+ name$/).map(({ props }) => props.value);
}

test('typing in a 40-block plan, and its autosave, render only that block', async () => {
  const drawingId = storeItem(api.state, user, buildDrawingBody()).id;
  const { services, plan } = await editPlan([{ drawingId }, ...Array(39).fill({})]);
  const notesInput = screen.getByLabelText('Block 20 notes');
  mockRenderedSteppers.length = 0;

  fireEvent.changeText(notesInput, 'Eyes up');
  const draft = { id: plan.id, body: buildPlanBody(), baseUpdatedAt: plan.updatedAt };
  await act(() => services.drafts.saveDraft(draft));

  expect(notesInput).toHaveDisplayValue('Eyes up');
  expect(mockRenderedSteppers.filter((label) => label.startsWith('Block'))).toEqual([
    'Block 20 minutes',
  ]);
});

test('a screen reader moves a block with an action of its handle', async () => {
  await editPlan([{ name: 'Warm-up' }, { name: 'Rondos' }]);
  fireEvent(screen.getByLabelText('Reorder block 2'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  expect(await savePlan()).toMatchObject({ blocks: [{ name: 'Rondos' }, { name: 'Warm-up' }] });
});

test('Undo restores a deleted block at its index', async () => {
  await editPlan([{ name: 'Warm-up' }, { name: 'Rondos' }]);
  await pressButton('Block 1 options');
  await pressButton('Delete block');
  await waitFor(() => expect(listBlockNames()).toEqual(['Rondos']));

  await pressButton('Undo');

  expect(listBlockNames()).toEqual(['Warm-up', 'Rondos']);
});

test('a line break pasted into a block name becomes a space', async () => {
  await editPlan([{}]);
  fireEvent.changeText(screen.getByLabelText('Block 1 name'), 'Give\nand go');
  expect(listBlockNames()).toEqual(['Give and go']);
});

test('a picked drill names a block that has no name', async () => {
  const drill = storeItem(api.state, user, buildDrawingBody({ title: 'Rondo' }));
  await editPlan([{ name: '' }]);
  await pressButton('Block 1 drill: Choose');
  await pressButton(/^Rondo,/);
  expect(await savePlan()).toMatchObject({ blocks: [{ name: 'Rondo', drawingId: drill.id }] });
});

test('a block whose drill was deleted shows a notice and still saves', async () => {
  const drawingId = buildUser().id;
  await editPlan([{ drawingId }]);
  expect(screen.getByText('Drill removed')).toBeOnTheScreen();
  expect(await savePlan()).toMatchObject({ blocks: [{ drawingId }] });
});

test('an invalid option of a block opens its sheet instead of saving', async () => {
  const { navigation } = await editPlan([{}]);
  await pressButton('Block 1 options');
  fireEvent.changeText(await screen.findByLabelText('Players needed'), '999');
  await pressButton('Done');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.getByText('1–200 players')).toBeOnTheScreen();
  expect(navigation.goBack).not.toHaveBeenCalled();
});

test('closing with changes asks first', async () => {
  const { navigation } = await editPlan([{}]);
  fireEvent.changeText(screen.getByLabelText('Block 1 notes'), 'Eyes up');
  await pressButton('Close');
  expect(await screen.findByText('Unsaved changes')).toBeOnTheScreen();
  expect(navigation.goBack).not.toHaveBeenCalled();
});

test('a plan started from the last one is a new plan, linked to the event', async () => {
  const source = storeItem(api.state, user, buildPlanBody());
  const event = buildEvent();
  api.state.events.push(event);
  await renderBuilder({ sport: 'soccer', newPlanEvent: { ...event }, sourcePlanId: source.id });

  expect(await savePlan()).toMatchObject({ date: '2099-03-03', blocks: [{ name: 'Warm-up' }] });

  await waitFor(() => expect(event.planTitle).toBe('Practice'));
  expect(event.planId).not.toBe(source.id);
});

test('the outline replaces the blank block of a new plan', async () => {
  await renderBuilder({ sport: 'soccer' });

  await pressButton('Use an outline');

  expect(await screen.findByLabelText('Block 1 name')).toHaveDisplayValue('Warm-up');
});

test('the outline is not offered once a block has content', async () => {
  await renderBuilder({ sport: 'soccer' });

  fireEvent.changeText(screen.getByLabelText('Block 1 name'), 'Rondo');

  expect(screen.queryByText('Use an outline')).toBeNull();
});
