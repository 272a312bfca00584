import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';

import { FittedText } from './FittedText';
import { Text } from './Text';

export type DialogProps = { isOpen: boolean; title: string; message?: string; onClose(): void };

/** A centred modal that stays above the keyboard. Android's Back button calls `onClose`. */
export function Dialog({
  isOpen,
  title,
  message,
  onClose,
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background/80">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow justify-center px-5 py-14"
        >
          <View className="w-full max-w-[420px] gap-3 self-center rounded-card border border-foreground/10 bg-surface p-5">
            <View className="gap-2 pb-1">
              <FittedText variant="title" role="heading">
                {title}
              </FittedText>
              {message !== undefined && <Text color="muted">{message}</Text>}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
