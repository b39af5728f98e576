import type { RouteStep } from '@business-travel/routing/router';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useDistanceFormatter } from '../../../i18n';
import { ListCard, Sheet } from '../../../ui';
import { StepRow } from './step-row';

/** The next turn. Pressing it lists all remaining steps. */
export function NextStep({ steps }: { steps: RouteStep[] }): ReactNode {
  const { t } = useTranslation('maps');
  const formatDistance = useDistanceFormatter();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [isListOpen, setIsListOpen] = useState(false);
  const [nextStep, ...laterSteps] = steps.filter(({ maneuver }) => maneuver !== 'depart');
  if (!nextStep) return null;

  const subtitle = joinDetails(
    t('directions.inDistance', { distance: formatDistance(nextStep.offsetM) }),
    laterSteps.length > 0 && t('directions.moreSteps', { count: laterSteps.length }),
  );
  return (
    <>
      <StepRow step={nextStep} subtitle={subtitle} onPress={() => setIsListOpen(true)} />
      {isListOpen && (
        <Sheet title={t('directions.title')} onClose={() => setIsListOpen(false)}>
          <ListCard>
            {steps.map((step, index) => {
              const following = steps[index + 1];
              return (
                <StepRow
                  key={index}
                  step={step}
                  subtitle={following && formatDistance(following.offsetM - step.offsetM)}
                />
              );
            })}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
