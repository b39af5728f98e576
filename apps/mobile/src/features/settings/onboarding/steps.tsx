import { findAirport } from '@business-travel/reference-data/airports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../../../ports/permissions';
import { useAdapters, useCurrentUser, useUpdateProfile } from '../../../services';
import { Button, useAction } from '../../../ui';
import { AirportField } from '../../pickers';
import { LanguageGrid } from '../language-grid';
import { StepFrame } from './step-frame';
import {
  AirportPicture,
  CameraPicture,
  LocationPicture,
  NotificationsPicture,
  RoutePicture,
} from './step-pictures';

interface StepProps {
  onContinue: () => void;
}

const PERMISSION_PICTURES: Record<PermissionName, ReactElement> = {
  location: <LocationPicture />,
  notifications: <NotificationsPicture />,
  camera: <CameraPicture />,
};

export function LanguageStep({ onContinue }: StepProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const saveProfile = useAction(useUpdateProfile()).runAction;

  return (
    <StepFrame
      picture={<RoutePicture />}
      title={t('onboarding.languageTitle')}
      footer={<Button label={t('common:actions.continue')} onPress={onContinue} />}
    >
      <LanguageGrid onSelect={(locale) => saveProfile({ locale })} />
    </StepFrame>
  );
}

export function HomeAirportStep({ onContinue }: StepProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { homeAirport } = useCurrentUser().profile;
  const saveProfile = useAction(useUpdateProfile()).runAction;
  const airport = findAirport(homeAirport ?? '');

  return (
    <StepFrame
      picture={airport ? <AirportPicture airport={airport} /> : <RoutePicture />}
      title={t('onboarding.airportTitle')}
      message={t('onboarding.airportMessage')}
      footer={
        airport ? (
          <Button label={t('common:actions.continue')} onPress={onContinue} />
        ) : (
          <Button variant="link" label={t('onboarding.skip')} onPress={onContinue} />
        )
      }
    >
      <AirportField
        label={t('homeAirport')}
        airportCode={homeAirport}
        onChange={({ iataCode }) => saveProfile({ homeAirport: iataCode })}
      />
    </StepFrame>
  );
}

export function PermissionStep({ name, onContinue }: StepProps & { name: PermissionName }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { permissions } = useAdapters();
  const requestPermission = useAction(() => permissions.requestPermission(name).then(onContinue));

  const footer = (
    <>
      <Button
        label={t('common:actions.continue')}
        state={requestPermission.state}
        onPress={requestPermission.runAction}
      />
      <Button variant="link" label={t('onboarding.skip')} onPress={onContinue} />
    </>
  );

  return (
    <StepFrame
      picture={PERMISSION_PICTURES[name]}
      title={t(`permissions.${name}.title`)}
      message={t(`permissions.${name}.message`)}
      footer={footer}
    />
  );
}
