import type { PropsWithChildren, ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { DeleteButton, type DeleteButtonProps } from './DeleteButton';
import { Screen } from '../Screen';
import { Button } from '../ui/Button';

type FormScreenProps = PropsWithChildren<{
  title: string;
  /** `undefined` for a record that has never been saved. */
  deletion: DeleteButtonProps | undefined;
  isSaving: boolean;
  onSave(): void;
}>;

/** The frame of a record's editor: Delete in the header, and Save above the keyboard. */
export function FormScreen({
  title,
  deletion,
  isSaving,
  onSave,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useLocale();
  return (
    <Screen
      title={title}
      headerRight={deletion && <DeleteButton {...deletion} />}
      footer={
        <Button
          label={t('common.save')}
          icon="check"
          isLoading={isSaving}
          onPress={onSave}
          className="flex-1"
        />
      }
    >
      {children}
    </Screen>
  );
}
