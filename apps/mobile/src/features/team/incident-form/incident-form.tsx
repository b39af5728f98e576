import { ALERT_SEVERITIES } from '@business-travel/domain/alerts';
import {
  INCIDENT_KINDS,
  IncidentRequestSchema,
  MAX_INCIDENT_BODY_LENGTH,
  MAX_INCIDENT_TITLE_LENGTH,
} from '@business-travel/domain/safety';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import {
  Button,
  ChoiceChips,
  createFormResolver,
  FormScreen,
  FormTextField,
  useAction,
  useDiscardGuard,
  useValidationMessage,
} from '../../../ui';
import { useTeamRequest } from '../team-queries';
import { AreaFields } from './area-fields';
import { AudienceBanner } from './audience-banner';

const NamedAreaSchema = v.nullable(v.pick(IncidentRequestSchema, ['area', 'areaName']));
const IncidentFormSchema = v.object({
  ...v.omit(IncidentRequestSchema, ['area', 'areaName']).entries,
  namedArea: v.pipe(NamedAreaSchema, v.nonNullable(NamedAreaSchema, 'required')),
});
export type IncidentFormValues = v.InferInput<typeof IncidentFormSchema>;

export const DURATION_CHOICES_DAYS = [1, 3, 7, 30];

interface IncidentFormProps {
  incidentId: string;
  title: string;
  submitLabel: string;
  initialValues: IncidentFormValues;
  onSent: () => void;
}

export function IncidentForm({
  incidentId,
  title,
  submitLabel,
  initialValues,
  onSent,
}: IncidentFormProps): ReactElement {
  const { t } = useTranslation(['safety', 'alerts']);
  const sendRequest = useTeamRequest();
  const getValidationMessage = useValidationMessage();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(IncidentFormSchema),
    defaultValues: initialValues,
  });
  const namedArea = useController({ control, name: 'namedArea' }).field;
  const severity = useController({ control, name: 'severity' }).field;
  const kind = useController({ control, name: 'kind' }).field;
  const durationDays = useController({ control, name: 'durationDays' }).field;
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const sendAlert = useAction(
    handleSubmit(async ({ namedArea: areaFields, ...fields }) => {
      await sendRequest(`incidents/${incidentId}`, { method: 'put', json: { ...fields, ...areaFields } });
      allowLeaving();
      onSent();
    }),
  );

  const footer = (
    <>
      {namedArea.value && <AudienceBanner area={namedArea.value.area} severity={severity.value} />}
      <Button icon={Send} label={submitLabel} state={sendAlert.state} onPress={sendAlert.runAction} />
    </>
  );
  return (
    <FormScreen title={title} footer={footer}>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        maxLength={MAX_INCIDENT_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('form.body')}
        maxLength={MAX_INCIDENT_BODY_LENGTH}
        multiline
      />
      <ChoiceChips
        title={t('form.severity')}
        values={ALERT_SEVERITIES}
        selectedValue={severity.value}
        getLabel={(value) => t(`alerts:severities.${value}`)}
        onSelect={severity.onChange}
      />
      <AreaFields
        value={namedArea.value}
        severity={severity.value}
        error={getValidationMessage(formState.errors.namedArea?.message)}
        onChange={namedArea.onChange}
      />
      <ChoiceChips
        title={t('form.kind')}
        values={INCIDENT_KINDS}
        selectedValue={kind.value}
        getLabel={(value) => t(`alerts:kinds.${value}`)}
        onSelect={kind.onChange}
      />
      <ChoiceChips
        title={t('form.duration')}
        values={DURATION_CHOICES_DAYS}
        selectedValue={durationDays.value}
        getLabel={(count) => t('form.days', { count })}
        onSelect={durationDays.onChange}
      />
    </FormScreen>
  );
}
