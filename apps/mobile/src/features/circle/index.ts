export { AddContactScreen } from './AddContactScreen';
export { CircleScreen } from './CircleScreen';
export { ContactMenu } from './ContactMenu';
export { RequestsScreen } from './RequestsScreen';
export { RingLevelTag, ringLevelLabel } from './RingLevelTag';
export { useEntryChange } from './useEntryChange';
