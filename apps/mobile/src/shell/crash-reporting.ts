import { MAX_CRASH_FRAME_COUNT, type CrashReport } from '@business-travel/domain/api';
import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { version as appVersion } from '../../package.json';
import { createApiClient } from '../api';
import type { Network } from '../ports/network';
import { errorListeners } from '../report-error';

const FRAME_POSITION = /^\s+at .*:(\d+:\d+)\)?$/gm;

/** A message can quote a booking or a position, so a report has only the error's class and its bundle positions. */
export function buildCrashReport(error: unknown): CrashReport {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = [...stack.replace(message, '').matchAll(FRAME_POSITION)].map(
    ([, position = '']) => position,
  );
  return {
    appVersion,
    platform: Platform.OS,
    errorName: name,
    frames: frames.slice(0, MAX_CRASH_FRAME_COUNT),
  };
}

export function startCrashReporting(network: Network): void {
  const api = createApiClient(network);
  function sendReport(error: unknown): void {
    api.sendRequest('crash-reports', { method: 'post', json: buildCrashReport(error) }).catch(noop);
  }

  errorListeners.add(sendReport);
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    sendReport(error);
    defaultHandler(error, isFatal);
  });
}
