import { createContext, type ReactNode } from 'react';

/** The controls that pushed screens and sheets show while they cover the display bar. */
export const QuickActionsContext = createContext<ReactNode>(null);
