import {
  createContext,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, type LayoutRectangle, ScrollView, View } from 'react-native';

import { SPACING } from '@/constants/theme';

/** The visible height of the enclosing `FormScrollView`, which shrinks when the keyboard opens. */
export const FormViewportHeightContext = createContext(Infinity);

export type FormScrollViewHandle = {
  /** Scrolls to the field, and keeps it visible through layout changes until the player scrolls. */
  revealField(fieldName: string): void;
};

type FormScrollViewProps = {
  /** The fields by name, from top to bottom. */
  fields: Record<string, ReactNode>;
  ref: Ref<FormScrollViewHandle>;
};

/** The scrolling content of a `Screen` that holds a form. */
export function FormScrollView({ fields, ref }: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldLayoutsRef = useRef(new Map<string, LayoutRectangle>());
  const activeFieldRef = useRef<string>(undefined);
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  function scrollToActiveField(visibleHeight: number): void {
    const layout = activeFieldRef.current && fieldLayoutsRef.current.get(activeFieldRef.current);
    if (!layout) return;
    const fieldBottom = layout.y + layout.height + SPACING.rowGap;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, fieldBottom - visibleHeight) });
  }

  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent): void {
    setViewportHeight(nativeEvent.layout.height);
    scrollToActiveField(nativeEvent.layout.height);
  }

  function handleFieldLayout(fieldName: string, { nativeEvent }: LayoutChangeEvent): void {
    fieldLayoutsRef.current.set(fieldName, nativeEvent.layout);
    scrollToActiveField(viewportHeight);
  }

  useImperativeHandle(ref, () => ({
    revealField(fieldName) {
      activeFieldRef.current = fieldName;
      scrollToActiveField(viewportHeight);
    },
  }));

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={handleViewportLayout}
      onScrollBeginDrag={() => {
        activeFieldRef.current = undefined;
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-5 px-4 pb-2 pt-4"
    >
      <FormViewportHeightContext value={viewportHeight}>
        {Object.entries(fields)
          .filter(([, field]) => field)
          .map(([fieldName, field]) => (
            <View key={fieldName} onLayout={(event) => handleFieldLayout(fieldName, event)}>
              {field}
            </View>
          ))}
      </FormViewportHeightContext>
    </ScrollView>
  );
}
