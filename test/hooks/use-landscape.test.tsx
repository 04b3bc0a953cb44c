import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';

import { useLandscape } from '@/hooks/use-landscape';

import { renderScreen } from '../support/render-screen';

type Routes = Record<'List' | 'Viewer' | 'Editor', undefined>;

const Stack = createNativeStackNavigator<Routes>();

function LandscapeScreen() {
  useLandscape();
  return null;
}

async function openViewer() {
  const navigation = createNavigationContainerRef<Routes>();
  const { adapters } = await renderScreen(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Viewer" component={LandscapeScreen} />
        <Stack.Screen name="Editor" component={LandscapeScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => navigation.navigate('Viewer'));
  return { navigation, orientation: adapters.orientation };
}

test('does not lock portrait between two screens that allow landscape', async () => {
  const { navigation, orientation } = await openViewer();

  await act(async () => navigation.navigate('Editor'));
  await act(async () => navigation.goBack());

  expect(orientation.lockPortrait).not.toHaveBeenCalled();
});

test('locks portrait on returning to any other screen', async () => {
  const { navigation, orientation } = await openViewer();

  await act(async () => navigation.goBack());

  expect(orientation.lockPortrait).toHaveBeenCalledTimes(1);
});
