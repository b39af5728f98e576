import type { Config } from '../config';
import type { GuideProviders } from '../ports/guide-providers';
import { createWikivoyageSource } from './wikivoyage-source';

export function createGuideProviders({ WIKIVOYAGE_URL, OPERATOR_CONTACT }: Config): GuideProviders {
  return {
    guideSource: WIKIVOYAGE_URL
      ? createWikivoyageSource({ urlTemplate: WIKIVOYAGE_URL, operatorContact: OPERATOR_CONTACT })
      : null,
  };
}
