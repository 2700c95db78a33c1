import {Portal} from '@gorhom/portal';
import {useImperativeHandle, useState} from 'react';

/** Renders its children in a portal and only while presented, unlike the library's own mock. */
export default function FakeBottomSheetModal({ref, children}) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}
