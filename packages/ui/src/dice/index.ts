export * from './DieShape.tsx';
export * from './SharedRoll.tsx';
