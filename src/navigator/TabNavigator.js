import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import Coins from 'lucide-react-native/icons/coins';
import Library from 'lucide-react-native/icons/library';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import TabBar from '../components/common/TabBar';
import MiniPlayer from '../components/feature/player/MiniPlayer';
import AccountScreen from '../screens/Account/Account.screen';
import CreditsScreen from '../screens/Credits/Credits.screen';
import LibraryScreen from '../screens/Library/Library.screen';
import OccasionScreen from '../screens/Occasion/Occasion.screen';
import ROUTES from './routes';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return (
    <>
      <MiniPlayer />
      <TabBar {...props} />
    </>
  );
}

export default function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name={ROUTES.create}
        component={OccasionScreen}
        options={{tabBarIcon: Sparkles}}
      />
      <Tabs.Screen
        name={ROUTES.library}
        component={LibraryScreen}
        options={{tabBarIcon: Library}}
      />
      <Tabs.Screen
        name={ROUTES.credits}
        component={CreditsScreen}
        options={{tabBarIcon: Coins}}
      />
      <Tabs.Screen
        name={ROUTES.account}
        component={AccountScreen}
        options={{tabBarIcon: User}}
      />
    </Tabs.Navigator>
  );
}
