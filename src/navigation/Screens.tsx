import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import type { StackRoutes } from '../../libs/common/routes';
import { useAppDispatch, useAppSelector } from '../../libs/redux/hooks';
import { watchAi } from '../../libs/redux/thunks/aiStatus';
import { AiProvider } from '../screens/AiProvider/AiProvider';
import { CalendarImport } from '../screens/CalendarImport/CalendarImport';
import { Categories } from '../screens/Categories/Categories';
import { Detail } from '../screens/Detail/Detail';
import { Editor } from '../screens/Editor/Editor';
import { Language } from '../screens/Language/Language';
import { Occasions } from '../screens/Occasions/Occasions';
import { NotificationRequest } from '../screens/Onboarding/NotificationRequest';
import { Onboarding } from '../screens/Onboarding/Onboarding';
import { OnThisDay } from '../screens/OnThisDay/OnThisDay';
import { ReminderCheck } from '../screens/ReminderCheck/ReminderCheck';
import { WidgetGuide } from '../screens/WidgetGuide/WidgetGuide';
import { Tabs } from './Tabs';
import { useOutsideOpens } from './useOutsideOpens';

const Stack = createNativeStackNavigator<StackRoutes>();

// Each screen draws its own header.
const OPTIONS = { headerShown: false };

export function Screens() {
  const dispatch = useAppDispatch();
  const onboarded = useAppSelector(state => state.settings.onboarded);
  useOutsideOpens();
  useEffect(() => dispatch(watchAi()), [dispatch]);

  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Detail" component={Detail} />
          <Stack.Screen name="Editor" component={Editor} />
          <Stack.Screen name="OnThisDay" component={OnThisDay} />
          <Stack.Screen name="Categories" component={Categories} />
          <Stack.Screen name="Occasions" component={Occasions} />
          <Stack.Screen name="ReminderCheck" component={ReminderCheck} />
          <Stack.Screen name="CalendarImport" component={CalendarImport} />
          <Stack.Screen name="WidgetGuide" component={WidgetGuide} />
          <Stack.Screen name="AiProvider" component={AiProvider} />
        </>
      ) : (
        <>
          <Stack.Screen name="Onboarding" component={Onboarding} />
          <Stack.Screen
            name="NotificationRequest"
            component={NotificationRequest}
          />
        </>
      )}
      <Stack.Screen
        name="Language"
        component={Language}
        navigationKey={String(onboarded)}
      />
    </Stack.Navigator>
  );
}
