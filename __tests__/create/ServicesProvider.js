import {View} from 'react-native';
import {ServicesContext} from '../../src/context/ServicesContext';

/** Provides the one service that a component needs to draw outside the app. */
export default function ServicesProvider({children}) {
  return (
    <ServicesContext value={{LinearGradient: View}}>{children}</ServicesContext>
  );
}
