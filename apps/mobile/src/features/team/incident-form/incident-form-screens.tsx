import {
  IncidentDetailsSchema,
  MAX_INCIDENT_DURATION_DAYS,
  type IncidentDetails,
} from '@business-travel/domain/safety';
import { DAY_MS, type Instant } from '@business-travel/domain/time';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices, useCurrentTime } from '../../../services';
import { navigateBack } from '../../../ui';
import { RemoteScreen } from '../remote-screen';
import { useTeamQuery } from '../team-queries';
import { DURATION_CHOICES_DAYS, IncidentForm, type IncidentFormValues } from './incident-form';

const DEFAULT_VALUES: IncidentFormValues = {
  title: '',
  body: '',
  kind: 'security',
  severity: 'critical',
  namedArea: null,
  durationDays: 3,
};

function toFormValues(
  { title, body, kind, severity, area, areaName, expiresAt }: IncidentDetails,
  now: Instant,
): IncidentFormValues {
  const remainingDays = Math.round(((expiresAt ?? Infinity) - now) / DAY_MS);
  return {
    title,
    body,
    kind,
    severity,
    namedArea: area.type === 'polygons' ? null : { area, areaName },
    durationDays:
      DURATION_CHOICES_DAYS.find((dayCount) => dayCount >= remainingDays) ?? MAX_INCIDENT_DURATION_DAYS,
  };
}

export function IssueAlertScreen(): ReactElement {
  const { t } = useTranslation('safety');
  const { database } = useAccountServices();
  // One id for all attempts, so that sending again after a lost response issues one alert.
  const [incidentId] = useState(() => database.generateId());
  return (
    <IncidentForm
      incidentId={incidentId}
      title={t('form.newAlert')}
      submitLabel={t('form.send')}
      initialValues={DEFAULT_VALUES}
      onSent={() => router.replace(`/incidents/${incidentId}`)}
    />
  );
}

export function EditAlertScreen({ incidentId }: { incidentId: string }): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const { now } = useCurrentTime();
  return (
    <RemoteScreen query={useTeamQuery(`incidents/${encodeURIComponent(incidentId)}`, IncidentDetailsSchema)}>
      {(incident) => (
        <IncidentForm
          incidentId={incident.id}
          title={t('incident.update')}
          submitLabel={t('common:actions.save')}
          initialValues={toFormValues(incident, now)}
          onSent={navigateBack}
        />
      )}
    </RemoteScreen>
  );
}
