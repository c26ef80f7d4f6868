import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {AtlasScreen} from '../screens/atlas/AtlasScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {PassportScreen} from '../screens/passport/PassportScreen';
import {WardrobeScreen} from '../screens/wardrobe/WardrobeScreen';
import {DeferredTab} from './DeferredTab';
import {TabBar} from './TabBar';
import {TabStoreProvider} from './TabStoreProvider';

const Tab = createBottomTabNavigator();

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

function renderTab({children}) {
  return (
    <TabStoreProvider>
      <DeferredTab>{children}</DeferredTab>
    </TabStoreProvider>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenLayout={renderTab}
      screenOptions={{headerShown: false, lazy: false}}
      tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Atlas" component={AtlasScreen} />
      <Tab.Screen name="Wardrobe" component={WardrobeScreen} />
      <Tab.Screen name="Passport" component={PassportScreen} />
    </Tab.Navigator>
  );
}
