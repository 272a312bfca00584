import sumBy from 'lodash/sumBy';
import {
  createContext,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { SPACING } from '@/constants/theme';

const FIELD_GAP = 20;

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
  const fieldHeightsRef = useRef(new Map<string, number>());
  const activeFieldRef = useRef<string>(undefined);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const fieldNames = Object.keys(fields).filter((fieldName) => fields[fieldName]);

  function scrollToActiveField(visibleHeight: number): void {
    if (activeFieldRef.current === undefined) return;
    const fieldBottom = sumBy(
      fieldNames.slice(0, fieldNames.indexOf(activeFieldRef.current) + 1),
      (fieldName) => FIELD_GAP + (fieldHeightsRef.current.get(fieldName) ?? 0),
    );
    const y = Math.max(0, fieldBottom + SPACING.rowGap - visibleHeight);
    scrollViewRef.current?.scrollTo({ y });
  }

  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent): void {
    setViewportHeight(nativeEvent.layout.height);
    scrollToActiveField(nativeEvent.layout.height);
  }

  function handleFieldLayout(fieldName: string, { nativeEvent }: LayoutChangeEvent): void {
    fieldHeightsRef.current.set(fieldName, nativeEvent.layout.height);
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
      contentContainerClassName="px-4 pb-2"
    >
      <FormViewportHeightContext value={viewportHeight}>
        {fieldNames.map((fieldName) => (
          <View
            key={fieldName}
            style={{ marginTop: FIELD_GAP }}
            onLayout={(event) => handleFieldLayout(fieldName, event)}
          >
            {fields[fieldName]}
          </View>
        ))}
      </FormViewportHeightContext>
    </ScrollView>
  );
}
