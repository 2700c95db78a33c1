import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';

const OpenSheetIdsContext = createContext(null);
const SetOpenSheetIdsContext = createContext(null);

/** Draws sheets above `children`, and tracks which are open. */
export function SheetProvider({children}) {
  const [openSheetIds, setOpenSheetIds] = useState([]);
  return (
    <SetOpenSheetIdsContext value={setOpenSheetIds}>
      <OpenSheetIdsContext value={openSheetIds}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </OpenSheetIdsContext>
    </SetOpenSheetIdsContext>
  );
}

/** Hides `children` from screen readers while a sheet is open. */
export function SheetUnderlay({children}) {
  const isCovered = useContext(OpenSheetIdsContext).length > 0;
  return (
    <View
      // A collapsable view would reparent the native screens whenever isCovered changes.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.underlay}>
      {children}
    </View>
  );
}

/** Records the calling sheet as open while `isOpen` is true, and returns its id. */
export function useSheetRegistration(isOpen) {
  const sheetId = useId();
  const setOpenSheetIds = useContext(SetOpenSheetIdsContext);
  useLayoutEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenSheetIds(ids => [...ids, sheetId]);
    return () => setOpenSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [isOpen, setOpenSheetIds, sheetId]);
  return sheetId;
}

export function useIsSheetOpen(sheetId) {
  return useContext(OpenSheetIdsContext).includes(sheetId);
}

const styles = StyleSheet.create({underlay: {flex: 1}});
