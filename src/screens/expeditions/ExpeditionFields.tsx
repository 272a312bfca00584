import type { ReactNode, RefObject } from 'react';

import { FormScrollView, type FormScrollViewHandle } from '@/components/forms/FormScrollView';
import { LimitedTextField } from '@/components/forms/LimitedTextField';
import { TextField } from '@/components/ui/TextField';
import type {
  ExpeditionFormErrors,
  ExpeditionFormValues,
} from '@/domain/expeditions/expeditionForm';
import { MAX_EXPEDITION_NOTES_LENGTH, MAX_LOOT_VALUE } from '@/domain/expeditions/expeditionRules';
import { useLocale } from '@/hooks/useLocale';

import { DateField } from './DateField';
import { MapField } from './MapField';
import { OutcomeField } from './OutcomeField';

type ExpeditionFieldsProps = {
  formRef: RefObject<FormScrollViewHandle | null>;
  values: ExpeditionFormValues;
  errors: ExpeditionFormErrors;
  /** Rendered below the last field. */
  footer: ReactNode;
  onChange(changes: Partial<ExpeditionFormValues>): void;
};

export function ExpeditionFields({
  formRef,
  values,
  errors,
  footer,
  onChange,
}: ExpeditionFieldsProps): ReactNode {
  const { t, formatNumber } = useLocale();
  return (
    <FormScrollView
      ref={formRef}
      fields={{
        mapId: (
          <MapField
            mapId={values.mapId}
            error={errors.mapId && t('expeditions.form.mapError')}
            onChange={(mapId) => onChange({ mapId })}
          />
        ),
        outcome: (
          <OutcomeField outcome={values.outcome} onChange={(outcome) => onChange({ outcome })} />
        ),
        lootText: (
          <TextField
            label={t('expeditions.form.lootValue')}
            detail={values.outcome === 'died' ? t('expeditions.form.lootIsLost') : undefined}
            error={
              errors.lootText &&
              t(`common.numberErrors.${errors.lootText}`, { max: MAX_LOOT_VALUE })
            }
            value={values.lootText}
            placeholder={formatNumber(0)}
            inputMode="numeric"
            onChangeText={(lootText) => onChange({ lootText })}
            onFocus={() => formRef.current?.revealField('lootText')}
          />
        ),
        dateMs: (
          <DateField
            dateMs={values.dateMs}
            error={errors.dateMs && t('expeditions.form.dateError')}
            onChange={(dateMs) => onChange({ dateMs })}
          />
        ),
        notes: (
          <LimitedTextField
            label={t('expeditions.form.notes')}
            value={values.notes}
            placeholder={t('expeditions.form.notesPlaceholder')}
            characterLimit={MAX_EXPEDITION_NOTES_LENGTH}
            multilineHeight={112}
            onChangeText={(notes) => onChange({ notes })}
            onFocus={() => formRef.current?.revealField('notes')}
          />
        ),
        footer,
      }}
    />
  );
}
