import {View} from 'react-native';
import {ServicesContext} from '../../src/context/ServicesContext';
import {SheetProvider} from '../../src/context/SheetContext';

/** Provides what gradients and sheets need to render outside the app. */
export default function ServicesProvider({children}) {
  return (
    <ServicesContext value={{LinearGradient: View}}>
      <SheetProvider>{children}</SheetProvider>
    </ServicesContext>
  );
}
