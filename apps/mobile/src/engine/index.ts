export { errorMessage } from '@/platform/error-message';
export { getEngine } from './engine';
export { EngineProvider, useContact, useEngine, useEngineState, useMe, useNow } from './hooks';
export { OfflineBanner } from './OfflineBanner';
export { PersonAvatar } from './PersonAvatar';
export { useIsInFront, useLookingAtThread } from './presence';
export { type AsyncAction, useAction } from './useAction';
export { usePreference } from './usePreference';
