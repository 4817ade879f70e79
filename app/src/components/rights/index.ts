export { AdSlot } from './AdSlot';
export { CheckInButton } from './CheckInButton';
export { CheckInCard } from './CheckInCard';
export { useMemberAction } from './useMemberAction';
