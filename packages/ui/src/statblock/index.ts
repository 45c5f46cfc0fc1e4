export * from './Statblock.tsx';
