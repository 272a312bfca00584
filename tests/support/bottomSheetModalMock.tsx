import { useEffect, useImperativeHandle, useState } from 'react';

const dismissFunctions = new Set<() => void>();

/** The library's own mock always renders the content; this one renders it only while presented. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);

  function dismiss() {
    if (!isPresented) return;
    setIsPresented(false);
    onDismiss?.();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss }));
  useEffect(() => {
    dismissFunctions.add(dismiss);
    return () => void dismissFunctions.delete(dismiss);
  });
  return isPresented ? children : null;
}

export function useBottomSheetModal() {
  return { dismissAll: () => dismissFunctions.forEach((dismiss) => dismiss()) };
}
