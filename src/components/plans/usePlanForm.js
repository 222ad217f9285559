import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { zLongText, zPlanFields, zShortText } from '../../api/generated';
import { useToday } from '../../context/TodayProvider';
import { isPlannableDate } from '../../planning/planDates';

export const QUANTITY_MAX_LENGTH = zShortText.unwrap().maxLength;
export const NOTE_MAX_LENGTH = zLongText.unwrap().maxLength;

const createSchema = (t, today, savedDate) => {
  const createTextSchema = (field, maxLength) =>
    z
      .string()
      .trim()
      .refine(
        text => zPlanFields.shape[field].safeParse(text).success,
        t('calendar.form.invalidText', { maxLength }),
      )
      .transform(text => text || null);

  return z.looseObject({
    packetId: z.string(t('calendar.form.packetRequired')),
    // An overdue plan can be edited without moving it.
    date: zPlanFields.shape.date.refine(
      date => date === savedDate || isPlannableDate(date, today),
      t('calendar.form.dateOutOfRange'),
    ),
    method: zPlanFields.shape.method,
    quantity: createTextSchema('quantity', QUANTITY_MAX_LENGTH),
    note: createTextSchema('note', NOTE_MAX_LENGTH),
  });
};

export const getPlanFormValues = plan => ({
  packetId: plan.packetId,
  date: plan.date,
  method: plan.method,
  quantity: plan.quantity ?? '',
  note: plan.note ?? '',
});

/** Returns the form of a plan; `savedDate` is the date of an existing one. */
export const usePlanForm = (defaultValues, savedDate) => {
  const { t } = useTranslation();
  const today = useToday();
  const { control, formState, handleSubmit, reset, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(createSchema(t, today, savedDate)),
  });

  const changeValues = values =>
    Object.entries(values).forEach(([field, value]) =>
      setValue(field, value, { shouldDirty: true, shouldValidate: true }),
    );

  const { dirtyFields } = formState;
  return {
    control,
    dirtyFields,
    hasTypedText: Boolean(dirtyFields.quantity || dirtyFields.note),
    changeValues,
    handleSubmit,
    reset,
  };
};
