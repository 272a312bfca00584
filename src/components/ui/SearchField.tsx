import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

export type SearchFieldHandle = { focus(): void };

type SearchFieldProps = Pick<
  TextInputProps,
  'autoFocus' | 'onFocus' | 'onBlur' | 'onSubmitEditing'
> & {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
  ref?: Ref<SearchFieldHandle>;
};

export function SearchField({
  value,
  placeholder,
  onChangeText,
  ref,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { t } = useLocale();
  const inputRef = useRef<TextInput>(null);
  const hasQuery = value !== '';
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  function clearQuery(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View className="flex-row items-center gap-2 rounded-control bg-raised pl-3.5">
      <Icon name="magnify" color="muted" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={COLORS.muted}
        selectionColor={COLORS.primary}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.3}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="h-[46px] min-w-0 flex-1 p-0 font-medium text-[16px] text-foreground outline-none"
        {...inputProps}
      />
      {hasQuery && (
        <IconButton
          icon="close-circle"
          color="muted"
          accessibilityLabel={t('common.clearSearch')}
          onPress={clearQuery}
        />
      )}
    </View>
  );
}
