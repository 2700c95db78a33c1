import {useEffect, useRef} from 'react';

/** Returns a ref for an input that takes the focus, and so scrolls into view, when it gets `error`. */
export default function useErrorFocus(error) {
  const inputRef = useRef(null);
  useEffect(() => {
    if (error) {
      inputRef.current.focus();
    }
  }, [error]);
  return inputRef;
}
