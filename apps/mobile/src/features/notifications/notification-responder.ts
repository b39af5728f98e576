import { NotificationPayloadSchema, type NotificationPayload } from '@business-travel/domain/notifications';
import { router } from 'expo-router';
import { useEffect } from 'react';
import * as v from 'valibot';
import { reportError } from '../../report-error';
import { useAccountServices, useAppServices } from '../../services';

function getTargetPath(payload: NotificationPayload): string {
  if (payload.type === 'flight') return `/segments/${payload.segmentId}`;
  if (payload.type === 'alert') return `/alerts/${payload.alertId}`;
  return payload.path;
}

/** Opens the screen of a tapped notification, and passes a pressed action button to the features. */
export function NotificationResponder(): null {
  const account = useAccountServices();
  const { features } = useAppServices();
  useEffect(
    () =>
      account.adapters.notifications.addResponseListener(({ actionId, data }) => {
        if (!v.is(NotificationPayloadSchema, data)) return;
        if (actionId !== null) {
          for (const feature of features)
            feature.handleNotificationAction?.(account, actionId, data).catch(reportError);
        }
        void account.syncEngine.requestSync();
        router.push(getTargetPath(data));
      }),
    [account, features],
  );
  return null;
}
