import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import EditProjectScreen from '../features/Projects/EditProjectScreen.js';
import NewProjectScreen from '../features/Projects/NewProjectScreen.js';
import PointFormScreen from '../features/Point/PointFormScreen.js';
import StreetProjectScreen from '../features/Street/StreetProjectScreen.js';
import InviteScreen from '../features/Team/InviteScreen.js';
import TeammateScreen from '../features/Team/TeammateScreen.js';
import TeamScreen from '../features/Team/TeamScreen.js';
import useColors from '../hooks/useColors.js';
import HomeTabs from './HomeTabs.js';
import { guardedLayout, projectLayout } from './layouts.js';
import useInterruptedForm from './useInterruptedForm.js';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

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
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeTabs} />

        <Stack.Group screenLayout={guardedLayout}>
          <Stack.Screen name="NewProject" component={NewProjectScreen} />
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="Teammate" component={TeammateScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
        </Stack.Group>

        <Stack.Group screenLayout={projectLayout}>
          <Stack.Screen name="Project" component={StreetProjectScreen} />
          <Stack.Screen name="EditProject" component={EditProjectScreen} />
          <Stack.Screen name="PointForm" component={PointFormScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
