import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import BuildingFormScreen from '../features/Office/BuildingFormScreen.js';
import BuildingScreen from '../features/Office/BuildingScreen.js';
import FloorFormScreen from '../features/Office/FloorFormScreen.js';
import FloorScreen from '../features/Office/FloorScreen.js';
import LampFormScreen from '../features/Office/LampFormScreen.js';
import RoomFormScreen from '../features/Office/RoomFormScreen.js';
import RoomScreen from '../features/Office/RoomScreen.js';
import GalleryScreen from '../features/Photos/GalleryScreen.js';
import UnsentScreen from '../features/Photos/UnsentScreen.js';
import ViewerScreen from '../features/Photos/ViewerScreen.js';
import PointFormScreen from '../features/Point/PointFormScreen.js';
import CabinetFormScreen from '../features/Power/CabinetFormScreen.js';
import CircuitFormScreen from '../features/Power/CircuitFormScreen.js';
import PowerNetworkScreen from '../features/Power/PowerNetworkScreen.js';
import StationFormScreen from '../features/Power/StationFormScreen.js';
import EditProjectScreen from '../features/Projects/EditProjectScreen.js';
import NewProjectScreen from '../features/Projects/NewProjectScreen.js';
import ProjectScreen from '../features/Projects/ProjectScreen.js';
import InviteScreen from '../features/Team/InviteScreen.js';
import TeammateScreen from '../features/Team/TeammateScreen.js';
import TeamScreen from '../features/Team/TeamScreen.js';
import TemplateFormScreen from '../features/Templates/TemplateFormScreen.js';
import TemplatesScreen from '../features/Templates/TemplatesScreen.js';
import useColors from '../hooks/useColors.js';
import HomeTabs from './HomeTabs.js';
import { guardedLayout, projectLayout } from './layouts.js';
import useInterruptedForm from './useInterruptedForm.js';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// Android's map leaks its renderer each time that it is attached again.
const CAN_DETACH = Platform.OS !== 'android';
// The swipe back on iOS would compete with swiping through photos.
const NO_SWIPE = { gestureEnabled: false };

const AppNavigator = ({ link }) => {
  const { ground } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: ground },
    }),
    [ground],
  );
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  const initialState = useInterruptedForm();

  useEffect(() => {
    if (link && isReady) {
      navigation.dispatch(
        StackActions.push('Project', { projectId: link.projectId }),
      );
      link.settle();
    }
  }, [isReady, link, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      initialState={initialState}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        detachInactiveScreens={CAN_DETACH}
      >
        <Stack.Screen name="Home" component={HomeTabs} />

        <Stack.Group screenLayout={guardedLayout}>
          <Stack.Screen name="NewProject" component={NewProjectScreen} />
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="Teammate" component={TeammateScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="Unsent" component={UnsentScreen} />
        </Stack.Group>

        <Stack.Group screenLayout={projectLayout}>
          <Stack.Screen name="Project" component={ProjectScreen} />
          <Stack.Screen name="EditProject" component={EditProjectScreen} />
          <Stack.Screen name="PointForm" component={PointFormScreen} />
          <Stack.Screen name="Templates" component={TemplatesScreen} />
          <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
          <Stack.Screen name="PowerNetwork" component={PowerNetworkScreen} />
          <Stack.Screen name="StationForm" component={StationFormScreen} />
          <Stack.Screen name="CabinetForm" component={CabinetFormScreen} />
          <Stack.Screen name="CircuitForm" component={CircuitFormScreen} />
          <Stack.Screen name="Building" component={BuildingScreen} />
          <Stack.Screen name="BuildingForm" component={BuildingFormScreen} />
          <Stack.Screen name="Floor" component={FloorScreen} />
          <Stack.Screen name="FloorForm" component={FloorFormScreen} />
          <Stack.Screen name="Room" component={RoomScreen} />
          <Stack.Screen name="RoomForm" component={RoomFormScreen} />
          <Stack.Screen name="LampForm" component={LampFormScreen} />
          <Stack.Screen name="Gallery" component={GalleryScreen} />
          <Stack.Screen
            name="Viewer"
            component={ViewerScreen}
            options={NO_SWIPE}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
