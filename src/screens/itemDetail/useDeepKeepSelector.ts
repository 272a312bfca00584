import isEqual from 'lodash/isEqual';
import { memoizeOne } from 'memoize-one';
import { useState } from 'react';

import type { KeepContext } from '@/domain/keep/keepContext';
import { useKeepSelector } from '@/hooks/useKeepDecisions';

/** `useKeepSelector` for a `selector` that builds nested objects: it re-renders only on a deep change. */
export function useDeepKeepSelector<T>(selector: (context: KeepContext) => T): T {
  const [reuseIfEqual] = useState(() => memoizeOne((value: T) => value, isEqual));
  return useKeepSelector((context) => reuseIfEqual(selector(context)));
}
