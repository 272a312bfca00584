import findKey from 'lodash/findKey';
import omitBy from 'lodash/omitBy';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/shallow';

import { FormScreen } from '@/components/forms/FormScreen';
import type { FormScrollViewHandle } from '@/components/forms/FormScrollView';
import { UnsavedChangesDialog } from '@/components/forms/UnsavedChangesDialog';
import {
  type ExpeditionFormErrors,
  type ExpeditionFormValues,
  parseFormValues,
} from '@/domain/expeditions/expeditionForm';
import { useLocale } from '@/hooks/useLocale';
import { useNavigationGuard } from '@/hooks/useNavigationGuard';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';
import { deleteExpedition, expeditionPersistence, saveExpedition } from '@/stores/expeditionStore';
import { createRecordId } from '@/utils/createRecordId';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

import { ExpeditionFields } from './ExpeditionFields';
import { OpenMapButton } from './OpenMapButton';

type ExpeditionEditorProps = {
  /** `undefined` for a new expedition. */
  expeditionId: string | undefined;
  initialValues: ExpeditionFormValues;
};

export function ExpeditionEditor({
  expeditionId,
  initialValues,
}: ExpeditionEditorProps): ReactNode {
  const { t } = useLocale();
  const { playerData } = useRuntime();
  const { showSuccess } = useToast();
  const formRef = useRef<FormScrollViewHandle>(null);
  // Allocated once, so that saving again after a failed write does not add a second record.
  const [id] = useState(() => expeditionId ?? createRecordId());
  const [changedValues, setChangedValues] = useState<Partial<ExpeditionFormValues>>({});
  const [errors, setErrors] = useState<ExpeditionFormErrors>({});
  const [isSaving, setIsSaving] = useState(false);
  const values = { ...initialValues, ...changedValues };
  const guard = useNavigationGuard(!shallow(values, initialValues));
  const isNew = expeditionId === undefined;

  function changeValues(changes: Partial<ExpeditionFormValues>): void {
    setChangedValues((current) => ({ ...current, ...changes }));
    setErrors((current) => omitBy(current, (_, fieldName) => fieldName in changes));
  }

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    const result = parseFormValues(values, Date.now());
    setErrors(result.errors);
    const invalidFieldName = findKey(result.errors);
    if (invalidFieldName) formRef.current?.revealField(invalidFieldName);
    if (!result.fields) return playErrorHaptic();

    setIsSaving(true);
    saveExpedition({ id, ...result.fields });
    if (!(await playerData.flushWrites(expeditionPersistence.name))) return setIsSaving(false);
    playSuccessHaptic();
    showSuccess(t('expeditions.savedToast'));
    guard.leaveScreen();
  }

  function handleDelete(): void {
    deleteExpedition(id);
    guard.leaveScreen();
  }

  const deletion = {
    accessibilityLabel: t('expeditions.deletion.action'),
    dialogTitle: t('expeditions.deletion.title'),
    dialogMessage: t('expeditions.deletion.message'),
    onDelete: handleDelete,
  };
  return (
    <FormScreen
      title={isNew ? t('expeditions.log') : t('expeditions.edit')}
      deletion={isNew ? undefined : deletion}
      isSaving={isSaving}
      onSave={submitForm}
    >
      <ExpeditionFields
        formRef={formRef}
        values={values}
        errors={errors}
        footer={!isNew && values.mapId !== undefined && <OpenMapButton mapId={values.mapId} />}
        onChange={changeValues}
      />
      <UnsavedChangesDialog guard={guard} onDiscard={guard.leaveScreen} />
    </FormScreen>
  );
}
