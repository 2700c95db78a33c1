import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import AccountDataProvider from '../context/AccountDataProvider';
import {useSession} from '../context/SessionContext';
import {SheetProvider, SheetUnderlay} from '../context/SheetContext';
import SignInScreen from '../screens/SignIn/SignIn.screen';
import {colors} from '../theme';
import SignedInNavigator from './SignedInNavigator';

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

export default function RootNavigator() {
  const {session} = useSession();
  if (!session) {
    return <SignInScreen />;
  }
  return (
    <AccountDataProvider key={session.user.id} userId={session.user.id}>
      <NavigationContainer theme={THEME}>
        <SheetProvider>
          <SheetUnderlay>
            <SignedInNavigator />
          </SheetUnderlay>
        </SheetProvider>
      </NavigationContainer>
    </AccountDataProvider>
  );
}
