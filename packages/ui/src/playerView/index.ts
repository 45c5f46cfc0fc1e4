export * from './DisplayView.tsx';
export { HEALTH_BANDS } from './HealthBandLabel.tsx';
export * from './JoinPage.tsx';
export * from './joinMessages.ts';
export * from './PairedView.tsx';
export * from './ProfileForm.tsx';
