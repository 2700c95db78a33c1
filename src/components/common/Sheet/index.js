import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {useEffect, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  useIsSheetOpen,
  useSheetRegistration,
} from '../../../context/SheetContext';
import useBackPress from '../../../hooks/useBackPress';
import IconButton from '../IconButton';
import Text from '../Text';
import styles from './style';

function Scrim(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

// The library's own handle and background are announced as sliders, but cannot be adjusted.
function Handle() {
  return <View style={styles.handle} />;
}

function Background({style}) {
  return <View style={[style, styles.background]} />;
}

// Ignores a second tap while the sheet slides away. The library stops passing new props to a closing
// sheet, so the state comes from a context.
function SheetBody({sheetId, ...props}) {
  const isOpen = useIsSheetOpen(sheetId);
  return (
    <View style={[styles.content, !isOpen && styles.closing]} {...props} />
  );
}

/**
 * A modal bottom sheet. `onClose` must set `isOpen` to false. The children render in a portal, so
 * they see the app's providers but not those of the screen, such as its route or form.
 */
export default function Sheet({isOpen, onClose, title, children}) {
  const modalRef = useRef(null);
  const isPresented = useRef(false);
  const insets = useSafeAreaInsets();
  const sheetId = useSheetRegistration(isOpen);
  useBackPress(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    isPresented.current = true;
    return () => {
      // Dismissing a dismissed modal would block its next presentation.
      if (isPresented.current) {
        modal.dismiss();
      }
    };
  }, [isOpen]);

  function handleDismiss() {
    isPresented.current = false;
    if (isOpen) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole="none"
      backdropComponent={Scrim}
      backgroundComponent={Background}
      handleComponent={Handle}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: insets.bottom}}>
        <SheetBody
          sheetId={sheetId}
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="subheading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              Icon={X}
              label="Close"
              color="textSecondary"
              onPress={onClose}
            />
          </View>
          {children}
        </SheetBody>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
